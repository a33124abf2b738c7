import { seenFrom } from '../core/src/analysis/court';
import { doubleTapCourt, expectCaption, SPOTS, startAnalysis, tapCourt } from './support/analysis';
import { closeInvitation, joinAsAssistant } from './support/assistant';
import { expect, signIn, test } from './support/members';
import { expectLive, takeOver } from './support/relay';
import { openPublish, openReplay, publishAs } from './support/replays';
import { chooseFromMenu, expectServe, play, startMatch } from './support/scoreboard';
import { bringToFront } from './support/sync';

test('a match tapped shot by shot gives its statistics, its replay and its public page', async ({
  page,
  newDevice,
}) => {
  await signIn(page, 'Aiko');
  await startAnalysis(page, [], { a1: 'Mika', b1: 'Somchai' });
  for (let rally = 0; rally < 11; rally++) {
    await expectServe(page, `${rally}-0-2`);
    const fromServers = (spot) => seenFrom(rally < 6 ? 0 : 1, spot);
    await tapCourt(page, fromServers(SPOTS.farBaseline));
    await tapCourt(page, fromServers(SPOTS.nearRight));
    if (rally % 5 === 0) {
      // A drop that is played from the kitchen, and a dink back that is put away.
      await tapCourt(page, fromServers(SPOTS.farKitchen));
      await tapCourt(page, fromServers({ x: 0.7, y: 0.6 }));
    }
    await doubleTapCourt(page, fromServers(SPOTS.farBox));
  }
  await expect(page.getByTestId('winner')).toHaveText('Mika / A2');
  await expect(page.getByTestId('thirdShotDrops-a')).toHaveText('3/3');

  async function expectLastRallyTold(watcher, hitter) {
    await watcher.getByTestId('scrubber').press('End');
    const commentary = watcher.getByTestId('commentary');
    for (const remark of ['10-0-2', `Third-shot drop by ${hitter}`, '1 dink', `Winner by ${hitter}`])
      await expect(commentary).toContainText(remark);
  }
  await openReplay(page);
  await expectLastRallyTold(page, 'Mika');
  await page.goBack();

  await openPublish(page);
  await expect(page.getByTestId('publish-title')).toHaveValue('11–0');
  const visitor = await newDevice();
  await visitor.goto(await publishAs(page, 'Tapped'));
  await expectLastRallyTold(visitor, 'A1');
});

test("a member's second phone follows the match, and the assistant stays with the first", async ({
  page,
  newDevice,
}) => {
  const [second, assistant] = [await newDevice(), await newDevice()];
  const member = await signIn(page, 'Aiko');
  await signIn(second, member);
  await startMatch(page);
  await second.goto(page.url());
  await expect(async () => {
    await Promise.all([page, second].map(bringToFront));
    await expect(second.getByTestId('call')).toHaveText('0-0-2', { timeout: 1000 });
  }).toPass();

  await chooseFromMenu(page, 'open-invite');
  await page.getByTestId('switch-to-analysis').click();
  await joinAsAssistant(assistant, await page.getByTestId('invite-code').innerText());
  await closeInvitation(page);
  await tapCourt(assistant, SPOTS.farBaseline);
  await expectCaption(page, 'Shot 2: B1');
  await play(page, 'A');
  await expect(assistant.getByTestId('call')).toHaveText('1-0-2');
  await expectLive(second, '1-0-2');

  await takeOver(second);
  await expect(second.getByTestId('analysis-court')).toBeVisible();
  await expect(second.getByTestId('invite-sheet')).toHaveCount(0);
  await expect(assistant.getByTestId('link-down')).toBeVisible();
  await play(second, 'A');
  await expectLive(page, '2-0-2');

  await takeOver(page);
  await expect(assistant.getByTestId('call')).toHaveText('2-0-2');
  await expect(page.getByTestId('undo-shot')).toBeDisabled();
  await doubleTapCourt(assistant, { x: 0.25, y: 0.15 });
  await expectLive(second, '3-0-2');
});
