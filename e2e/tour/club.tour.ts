import { expect } from '@playwright/test';
import { createPlan } from '../../server/src/plans/testing/plans';
import { signIn } from '../support/members';
import { openBlocked, openReportSheet } from '../support/moderation';
import {
  makePartners,
  openInvite,
  openInviteSheet,
  openPartner,
  openPartners,
  sendInvite,
} from '../support/partners';
import { fillPlan, openNewPlan, openPlan, openPlanPicker, openPlans, savePlan } from '../support/plans';
import { tour } from './tour';

const NAMES = ['Ana', 'Ben', '美香', '민준', 'สมชาย', 'Ken', 'Ken', 'Maria Fernanda Castellanos', 'Ivo'];

/** `after` presses each test id in turn, then shoots. `scrolledTo` shoots with an element in view. */
function stepsOf(page, shoot) {
  const id = (name) => page.getByTestId(name).filter({ visible: true }).first();
  return {
    id,
    async after(presses, screen) {
      for (const name of presses) await id(name).click();
      await shoot(screen);
    },
    async scrolledTo(name, screen) {
      await id(name).scrollIntoViewIfNeeded();
      await shoot(screen);
    },
  };
}

tour('sessions', async ({ page, shoot }) => {
  const { id, after, scrolledTo } = stepsOf(page, shoot);
  await page.context().grantPermissions(['clipboard-write']);
  await page.goto('/sessions');
  await scrolledTo('no-sessions', 'sessions-empty');
  await after(['new-session', 'paste-toggle'], 'session-setup-empty');
  await id('paste-list').fill(NAMES.join(', '));
  await after(['add-pasted'], 'session-setup');
  await id('format-fixed').click();
  await scrolledTo('pairs', 'session-pairs');
  await after(['format-rotating', 'start-session', 'view-standings'], 'board-no-standings');
  await after(['view-rounds', 'enter-score', 'pad-1', 'pad-1', 'save-score'], 'board-score');
  await after(['pad-7', 'save-score'], 'board-rounds');
  await after(['next-round', 'take-back-round'], 'board-take-back');
  const [leaver] = (await id('team').textContent()).split(' / ');
  await after(['dialog-cancel', 'view-players'], 'board-players');
  await page
    .getByTestId('board-player')
    .filter({ has: page.getByText(leaver, { exact: true }) })
    .getByTestId('toggle-player')
    .click();
  await after(['view-rounds', 'replace'], 'board-replace');
  await after(['pick-player', 'view-standings'], 'board-standings');
  await id('share-board').click();
  await id('share-text').click();
  await scrolledTo('toast', 'board-share-standings');
  await after(['close-sheet', 'view-rounds', 'share-board'], 'board-share-pairings');
  await page.goto('/sessions');
  await scrolledTo('session-card', 'sessions');
  await after(['delete-session'], 'session-delete');
  await page.goto('/no-such-page');
  await scrolledTo('not-found', 'not-found');
});

tour('partners and plans', async ({ page, server, shoot }) => {
  const { id, after, scrolledTo } = stepsOf(page, shoot);
  const [ken, mika] = [await server.signIn('Ken'), await server.signIn('美香')];
  const token = await sendInvite(ken);
  await page.goto('/plans');
  await scrolledTo('sign-in', 'plans-guest');
  await openInvite(page, token);
  await shoot('invite-open');
  const aya = await signIn(page, 'Aya');
  await openPartners(page);
  await shoot('partners-empty');
  await openPlans(page);
  await scrolledTo('no-plans', 'plans-empty');
  await openInvite(page, token);
  await shoot('invite-accepted');
  await openInvite(page, await sendInvite(aya));
  await shoot('invite-refused');
  await makePartners(aya, mika);
  await openInviteSheet(page);
  await after(['copy-invite-link'], 'invite-sheet');
  await after(['close-sheet'], 'partners');

  await openPlans(page);
  await openNewPlan(page);
  await after(['save-plan'], 'plan-editor');
  await fillPlan(page, { title: 'Evening drills', place: 'Riverside courts', note: 'Bring outdoor balls' });
  await id('invitee').click();
  await scrolledTo('plan-note', 'plan-editor-end');
  await savePlan(page);
  await after(['answer-attending', 'cancel-plan'], 'plan-cancel');
  await id('dialog-confirm').click();
  await scrolledTo('plan-cancelled', 'plan-cancelled');

  const plan = await createPlan(ken, [aya, mika], { title: 'Ladder night' });
  await aya.put(`/api/plans/${plan.id}/answer`, { status: 'attending' });
  await ken.put(`/api/plans/${plan.id}`, { ...plan, placeText: 'East gym', inviteeIds: [aya.id, mika.id] });
  await page.goto('/');
  await scrolledTo('toast', 'plans-mark');
  await id('tab-plans').click();
  await scrolledTo('plan-news', 'plans-news');
  await openPlan(page, plan.id);
  await scrolledTo('plan-changed', 'plan');
  await openPlans(page);
  await expect(page.getByTestId('plan-card')).toHaveCount(2);
  await page.context().setOffline(true);
  await scrolledTo('offline-banner', 'plans-offline');
  await page.context().setOffline(false);
  await page.goto('/session/new');
  await openPlanPicker(page);
  await scrolledTo('plan-card', 'plan-picker');

  const own = await createPlan(aya, [ken, mika]);
  await ken.put(`/api/plans/${own.id}/answer`, { status: 'attending' });
  await aya.put(`/api/plans/${own.id}`, { ...own, placeText: 'West gym', inviteeIds: [ken.id, mika.id] });
  await mika.put(`/api/plans/${own.id}/answer`, { status: 'attending' });
  await openPlan(page, own.id);
  await scrolledTo('cancel-plan', 'plan-confirmations');

  await openPartner(page, 'Ken');
  await shoot('partner');
  await openReportSheet(page);
  await id('block').click();
  await id('dialog-confirm').click();
  await expect(page.getByTestId('portrait-name')).toBeHidden();
  await openBlocked(page);
  await shoot('blocked');
  await aya.delete('/api/me');
  await page.goto('/me');
  await scrolledTo('dialog-confirm', 'account-deleted');
});
