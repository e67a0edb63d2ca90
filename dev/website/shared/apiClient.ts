import type { ValuedPledge } from '@twende/core';
import type { PledgeRequest, ProfileRequest } from '../../../functions/src/website/requests';
import type { LeaderboardPage, TeamPage } from '../../../functions/src/website/standings.service';
import type { PublicProfile, WalkerPage } from '../../../functions/src/website/walker.service';
import { API_SECRET, API_URL } from './apiConnection';

export type { LeaderboardPage, PublicProfile, TeamPage, ValuedPledge, WalkerPage };

export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, body: string) {
    super(`The API responded with HTTP ${status}: ${body}`);
    this.status = status;
  }
}

export async function callApi<Result>(
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${API_SECRET}`,
      'Content-Type': 'application/json',
      // The emulator closes idle connections unannounced.
      Connection: 'close',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new ApiError(response.status, await response.text());
  return (await response.json()) as Result;
}

export function putProfile(walkerId: string, changes: ProfileRequest): Promise<PublicProfile> {
  return callApi('PUT', `/profiles/${encodeURIComponent(walkerId)}`, changes);
}

export function fetchWalker(slug: string): Promise<WalkerPage> {
  return callApi('GET', `/walkers/${encodeURIComponent(slug)}`);
}

export function putPledge(pledgeId: string, pledge: PledgeRequest): Promise<ValuedPledge> {
  return callApi('PUT', `/pledges/${encodeURIComponent(pledgeId)}`, pledge);
}

export function fetchTeam(teamId: string): Promise<TeamPage> {
  return callApi('GET', `/teams/${encodeURIComponent(teamId)}`);
}

export function fetchLeaderboard(cursor?: string): Promise<LeaderboardPage> {
  return callApi(
    'GET',
    cursor ? `/leaderboard?cursor=${encodeURIComponent(cursor)}` : '/leaderboard',
  );
}
