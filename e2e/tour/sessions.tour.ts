import { enterScore, playerCard } from '../support/sessions';
import { tour } from './tour';

const NAMES = 'Ana,Ben (paid),美香,민준,สมชาย,Ken,Ken,Maria Castellanos,Ivo,Dewi,Jun,Hana,Gus'.split(',');
const MESSAGE = [
  'Wednesday 7pm:',
  ...NAMES.map((name, index) => `${index + 1}. ${name}`),
  'Waitlist:',
  'Zoe',
];

tour('changes during a session', async ({ page, shoot }) => {
  const id = (name) => page.getByTestId(name).first();
  async function after(presses, screen) {
    for (const name of presses) await id(name).click();
    await shoot(screen);
  }
  await page.goto('/session/new');
  await id('paste-toggle').click();
  await id('paste-list').fill(MESSAGE.join('\n'));
  await shoot('session-paste');
  for (const name of ['add-pasted', 'courts-3', 'format-fixed', 'start-session']) await id(name).click();
  await enterScore(page, id('game-2'), '7', '11');
  await shoot('board-three-courts');
  await after(['swap-players', 'swap-player'], 'board-swap');
  await after(['close-sheet', 'view-standings'], 'board-pair-standings');
  await after(['view-players', 'court-open-2'], 'board-lost-court');
  await playerCard(page, 'Ben').getByTestId('toggle-player').click();
  await shoot('board-pairs');
  await after(['choose-partner'], 'board-choose-partner');
  await after(['close-sheet', 'rename-player'], 'board-rename');
  await id('close-sheet').click();
  await id('player-name').fill('ben');
  await after(['add-player'], 'board-bring-back');
});
