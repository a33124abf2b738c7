import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signIn } from './members';

/** Signs in a new member whom the operator's command has appointed. Resolves to them. */
export async function signInModerator(page, server, name = 'Moderator') {
  const member = await server.signIn(name);
  await server.runCommand('add-moderator', member.id);
  return signIn(page, member);
}

export function requestVenue(member, name: string) {
  const details = { lat: 1.5, lng: 2.5, address: '3 Quay Road', note: 'Open on Sundays' };
  return member.post('/api/venue-requests', { id: randomUUID(), name, ...details });
}

export async function openModeration(page, list: 'requests' | 'reports' | 'hidden' = 'requests') {
  await page.goto('/moderation');
  await page.getByTestId(`list-${list}`).click();
  await expect(page.getByTestId(/^(venue-request|moderated-\w+|nothing-listed)$/).first()).toBeVisible();
}

/** In the open list, presses a button on the card that holds `text`, and waits for the card to leave. */
export async function giveVerdict(
  page,
  text: string,
  verdict: 'approve' | 'reject' | 'hide' | 'dismiss' | 'restore' | 'stopPosting' | 'allowPosting',
) {
  // An approved venue is then named on its neighbours' cards.
  const hasNot = page.getByTestId('nearby-venues').filter({ hasText: text });
  const card = page.getByTestId(/^(venue-request|moderated-\w+)$/).filter({ hasText: text, hasNot });
  await card.getByTestId(verdict).click();
  await expect(card).toHaveCount(0);
}

export async function approveVenueRequest(page, venueName: string) {
  await openModeration(page);
  await giveVerdict(page, venueName, 'approve');
}

/** On a partner's profile, or beside someone else's review or replay. */
export async function openReportSheet(page) {
  await page.getByTestId('report').first().click();
  await expect(page.getByTestId('report-sheet')).toBeVisible();
}

export async function openBlocked(page) {
  await page.goto('/blocked');
  await expect(page.getByTestId('blocked-person').or(page.getByTestId('no-blocked')).first()).toBeVisible();
}
