import { PREVIEW_PORT } from '../devVariables';

export const PREVIEW_COMMAND = `expo start dev/browser --localhost --port ${PREVIEW_PORT}`;
export const WEBSITE_COMMAND = 'tsx dev/website/main.ts';
