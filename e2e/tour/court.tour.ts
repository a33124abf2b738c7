import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { publishMatch } from '../../server/src/replays/testing/publishMatch';
import { doubleTapCourt, SPOTS, tapCourt } from '../support/analysis';
import { enterCode, signalOf } from '../support/assistant';
import { enterCorrection } from '../support/corrections';
import { completeSignIn, expect } from '../support/members';
import { openFeed, openReplay, openStoredMatch, publishAs, seekRally } from '../support/replays';
import { chooseFromMenu, play, startMatch } from '../support/scoreboard';
import { tour } from './tour';

const NAMES = { a1: 'Mika', a2: 'Kenji', b1: 'Somchai', b2: 'Dewi' };

/** Shoots the screen again on a turned phone. */
async function shootTurned(page, shoot, screen) {
  const upright = page.viewportSize();
  await page.setViewportSize({ width: 740, height: 360 });
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  await shoot(`${screen}-landscape`, page);
  await page.setViewportSize(upright);
}

function stepsOn(page, shoot) {
  return {
    press: (testId) => page.getByTestId(testId).click(),
    async shootWith(testId, screen) {
      await expect(page.getByTestId(testId).first()).toBeVisible();
      await shoot(screen, page);
    },
  };
}

tour('scoring', async ({ page, shoot }) => {
  const { press, shootWith } = stepsOn(page, shoot);
  await page.goto('/');
  await shootWith('new-match', 'score-tab-empty');
  await press('new-match');
  await shootWith('start-match', 'new-match');
  await startMatch(page, ['games-3'], NAMES);
  await press('match-menu');
  await shootWith('open-lineup', 'match-menu');
  await press('open-lineup');
  await press('coin-toss');
  await shootWith('toss-result', 'lineup');
  await press('lineup-serve-a');
  await press('lineup-done');
  await play(page, 'AAB');
  await shoot('scoreboard');
  await shootTurned(page, shoot, 'scoreboard');

  for (const sheet of ['log', 'keys', 'rename', 'end-early', 'invite']) {
    await chooseFromMenu(page, `open-${sheet}`);
    await shoot(`sheet-${sheet}`);
    await press('close-sheet');
  }
  await enterCorrection(page, 12, 4, ['correct-server-a1', 'correct-number-2']);
  await shootWith('correct-problem', 'correction');
  await page.getByTestId('correct-a').fill('10');
  await press('correct-apply');
  await chooseFromMenu(page, 'timeout-b');
  await shootWith('timeout-clock', 'scoreboard-timeout');
  await play(page, 'A');
  await shootWith('game-result', 'game-result');
  await shootTurned(page, shoot, 'game-result');
  await page.goto('/');
  await shootWith('live-matches', 'score-tab');

  await startMatch(page, ['games-1'], NAMES);
  await chooseFromMenu(page, 'sunlight');
  await shoot('match-menu-display');
  await press('close-sheet');
  await play(page, 'AAAAAA');
  await shootWith('ends-banner', 'scoreboard-sunlight');
});

tour('analysis', async ({ page, newDevice, shoot }) => {
  const { press, shootWith } = stepsOn(page, shoot);
  await startMatch(page, ['mode-analysis', 'games-3'], NAMES);
  await shootWith('court-ground', 'analysis-serve');
  await chooseFromMenu(page, 'open-invite');
  await shootWith('qr-code', 'invitation');

  const phone = await newDevice();
  const signal = await signalOf(phone);
  const assistant = stepsOn(phone, shoot);
  await phone.goto('/assist');
  await assistant.press('scan');
  await enterCode(phone, 'abc');
  await assistant.shootWith('no-camera', 'assistant-join');
  await enterCode(phone, await page.getByTestId('invite-code').innerText());
  await expect(phone.getByTestId('link-up')).toBeVisible();
  await shootWith('assistant-at-1', 'invitation-joined');
  await press('close-sheet');

  await doubleTapCourt(page, SPOTS.beyondFarBaseline);
  await assistant.shootWith('court-ground', 'assistant-court');
  await tapCourt(page, SPOTS.nearRight);
  await tapCourt(page, SPOTS.farBox);
  await shoot('analysis-rally');
  await shootTurned(page, shoot, 'analysis');
  await signal.drop();
  await assistant.shootWith('link-down', 'assistant-offline');
  await tapCourt(page, SPOTS.nearLeft);
  await tapCourt(phone, SPOTS.farKitchen);
  await doubleTapCourt(page, SPOTS.tape);
  await shootWith('rally-question', 'analysis-question');
  await shootTurned(page, shoot, 'analysis-question');
  await press('rally-to-b');
  signal.restore();
  await shootWith('dispute', 'analysis-dispute');
  await press('mend-result');
  await chooseFromMenu(page, 'open-end-early');
  await press('abandon');
  await assistant.shootWith('assistant-over', 'assistant-over');
  await assistant.press('leave');
  await assistant.shootWith('dialog-confirm', 'assistant-leave');
});

tour('replays', async ({ page, server, shoot }) => {
  const { press, shootWith } = stepsOn(page, shoot);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openStoredMatch(page, recordedMatch('AAAA' + 'B'.repeat(12)));
  await shoot('summary');
  await page.getByTestId('key-points').scrollIntoViewIfNeeded();
  await shoot('summary-statistics');
  await press('share-result');
  await shootWith('share-image', 'summary-share');
  await press('close-sheet');

  await openReplay(page);
  await seekRally(page, 15);
  await page.getByTestId('scrubber').press('End');
  await shoot('replay');
  await shootTurned(page, shoot, 'replay');
  await page.goBack();
  await press('open-publish');
  await completeSignIn(page, 'Aiko');
  await shootWith('publish-title', 'publish');
  await publishAs(page, 'Sunday final');
  await shoot('published');
  await press('unpublish');
  await shootWith('dialog-confirm', 'unpublish');
  await press('dialog-cancel');

  const { slug } = await publishMatch(
    await server.signIn('Dewi'),
    'Club night',
    recordedMatch('A'.repeat(11)),
  );
  await page.goto(`/replay/${slug}`);
  await shootWith('replay-ball', 'replay-public');
  await page.goto('/replay/0000000000000000');
  await shootWith('replay-gone', 'replay-gone');
  await page.route('**/api/feed*', (route) => route.fulfill({ json: { entries: [], next: null } }));
  await openFeed(page);
  await shoot('feed-empty');
  await page.unrouteAll();
  await openFeed(page);
  await page.context().setOffline(true);
  await shootWith('offline-banner', 'feed-offline');
});
