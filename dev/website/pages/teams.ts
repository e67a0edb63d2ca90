import { buildInvitationUrl, isTeamFull } from '@twende/core';
import { Hono } from 'hono';
import { html } from 'hono/html';

import { PREVIEW_URL } from '../../devVariables';
import {
  fetchLeaderboard,
  fetchTeam,
  type LeaderboardPage,
  type TeamPage,
} from '../shared/apiClient';
import { formatCount, formatKm } from '../shared/formats';
import { type Html, renderFigures, renderNotice, renderPage } from '../shared/layout';

function renderLeaderboardPage({ teams, nextCursor }: LeaderboardPage): Html {
  const rows = teams.map(
    (team) =>
      html`<li>
        <a class="row" href="${buildInvitationUrl('', team.teamId)}">
          <span class="avatar" data-rank="${team.rank}">${team.rank}</span>
          <div class="row-text">
            <b>${team.name}</b><small>${formatCount(team.memberCount, 'member')}</small>
          </div>
          <b class="row-value">${formatKm(team.combinedMeters)} km</b>
        </a>
      </li>`,
  );
  const list =
    rows.length > 0
      ? html`<ul class="card list">
          ${rows}
        </ul>`
      : html`<p class="card">No teams yet. Create the first one in the app.</p>`;
  return renderPage(
    {
      title: 'Walk anywhere. Send a student to school.',
      subtitle: 'Your everyday steps take you from Nairobi to Lake Nakuru and raise school fees.',
      scene: 'lake-nakuru',
    },
    html`<h2>Team leaderboard</h2>
      ${list}
      ${nextCursor && html`<a class="button tonal" href="/?cursor=${nextCursor}">More teams</a>`}`,
  );
}

function renderInvitationPage(team: TeamPage, websiteUrl: string): Html {
  const invitationPath = buildInvitationUrl('', team.teamId);
  const previewUrl = `${PREVIEW_URL}/?link=${encodeURIComponent(websiteUrl + invitationPath)}`;
  return renderPage(
    {
      title: `Join ${team.name}`,
      subtitle: 'Every kilometre that you walk counts for the team too.',
      scene: 'limuru',
      headerContent: renderFigures({
        together: `${formatKm(team.combinedMeters)} km`,
        rank: team.rank,
        walking: team.memberCount,
      }),
    },
    html`${isTeamFull(team) && renderNotice('This team is full. You can find another in the app.')}
      <a class="button" href="twende:/${invitationPath}">Open the app on this phone</a>
      <a class="button tonal" href="${previewUrl}">Open the browser preview</a>
      <p class="card">
        <span>New to the walk? <a href="/register">Register</a> first, then come back.</span>
      </p>`,
  );
}

export const teamRoutes = new Hono()
  .get('/', async (context) => {
    const leaderboard = await fetchLeaderboard(context.req.query('cursor'));
    return context.html(renderLeaderboardPage(leaderboard));
  })
  .get('/teams/:teamId/join', async (context) => {
    const team = await fetchTeam(context.req.param('teamId'));
    return context.html(renderInvitationPage(team, new URL(context.req.url).origin));
  });
