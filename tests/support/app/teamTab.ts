import { screen } from '@testing-library/react-native';

import { fillField, launchHome, openTab, pressButton } from './renderApp';

/** Launches a returning walker's app, opens Team, and waits for its first load. */
export async function launchTeamTab(...launchArguments: Parameters<typeof launchHome>) {
  await launchHome(...launchArguments);
  await openTab('Team');
  await screen.findByLabelText(/^(Team options|Join a team)$/);
}

export async function submitNewTeam(name: string) {
  await pressButton('Create a team');
  await fillField('Team name', name);
  await pressButton('Create team');
}

export async function pressTeamOption(name: string) {
  await pressButton('Team options');
  await pressButton(name);
}

/** Returns the element that a screen reader announces as the row titled `title`. */
export async function findRow(title: string) {
  const titleElement = (await screen.findAllByText(title)).at(-1);
  let row = titleElement.parent;
  while (row.type !== 'View' || !row.props.accessible) row = row.parent;
  return row;
}
