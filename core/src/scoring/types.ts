/** Team A is 0 and team B is 1. */
export type Team = 0 | 1;
/** The first or second player of a team. */
export type Slot = 0 | 1;
/** Indexes `[A1, A2, B1, B2]`, or `[A, B]` in singles. */
export type PlayerIndex = number;
/** As the player faces the net. */
export type Side = 'R' | 'L';
export type ServerNumber = 1 | 2;
export type ByTeam<Value> = [Value, Value];

export type MatchType = 'singles' | 'doubles';
export type Target = 11 | 15 | 21;
export type Scoring = 'sideout' | 'rally';

export interface MatchSetup {
  type: MatchType;
  target: Target;
  bestOf: 1 | 3;
  scoring: Scoring;
  firstServingTeam: Team;
}

export const END_REASONS = [
  'tap',
  'winner',
  'out',
  'net',
  'serviceFault',
  'doubleBounce',
  'kitchenFault',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export interface Shot {
  player: PlayerIndex;
  kind: 'serve' | 'hit' | 'bounce' | 'land';
  /** Across the court, 0 to 1 between the sidelines. */
  x: number;
  /** Along the court, 0 to 1 between the baselines. */
  y: number;
  source: 'recorder' | 'assistant';
}

export interface Points {
  a: number;
  b: number;
}

interface Timed {
  /** Milliseconds since the epoch. No rule depends on it. */
  at?: number;
}

export interface RallyEvent extends Timed {
  kind: 'rally';
  winnerTeam: Team;
  /** A tap on the scoreboard when absent. */
  endReason?: EndReason;
  shots?: Shot[];
}

/** Sets the game in play. A call alone does not determine the state, so it names the server. */
export interface CorrectionEvent extends Timed, Points {
  kind: 'correction';
  serverPlayer: PlayerIndex;
  serverNumber: ServerNumber;
  startingServers?: ByTeam<Slot>;
  /** Replaces the finished games, for joining a match in its second or third. */
  earlierGames?: Points[];
  /** Who served first in this game. */
  firstServingTeam?: Team;
  /** Made under rules 1, which put the teams at the ends that the score implies. Later shots were drawn there. */
  movesEnds?: true;
}

/** The final scores of all the games so far, typed in. It ends the last of them, and the match if they decide it. */
export interface ResultEvent extends Timed {
  kind: 'result';
  games: Points[];
  /** Who served first in the last of them. */
  firstServingTeam?: Team;
}

/** Choices for the coming game. It has no effect once that game has begun. */
export interface LineupEvent extends Timed {
  kind: 'lineup';
  startingServers?: ByTeam<Slot>;
  firstServingTeam?: Team;
  firstEndTeam?: Team;
}

export interface TimeoutEvent extends Timed {
  kind: 'timeout';
  team: Team;
}

/** Closes the break between games. A rally closes it too. */
export interface NextGameEvent extends Timed {
  kind: 'nextGame';
}

/** A retirement by one team, or with none an abandoned match. */
export interface EarlyEndEvent extends Timed {
  kind: 'earlyEnd';
  retiringTeam: Team | null;
}

export type MatchEvent =
  RallyEvent | CorrectionEvent | ResultEvent | LineupEvent | TimeoutEvent | NextGameEvent | EarlyEndEvent;

export interface GameScore extends Points {
  /** The midpoint switch of the final game. */
  endsSwitched: boolean;
}

/** What the last rally or correction did. */
export type Outcome =
  'point' | 'secondServer' | 'sideOut' | 'pointAndServe' | 'game' | 'match' | 'correction';
export type Ending = 'played' | 'retired' | 'abandoned';

export interface MatchState {
  call: string;
  servingTeam: Team;
  serverPlayer: PlayerIndex;
  receiverPlayer: PlayerIndex;
  serveSide: Side;
  /** Null where the call has two numbers. */
  serverNumber: ServerNumber | null;
  startingServers: ByTeam<Slot>;
  /** The player standing on each team's right. */
  rightPlayers: ByTeam<PlayerIndex>;
  /** The team at the end of the court where A starts unless chosen otherwise. */
  firstEndTeam: Team;
  points: ByTeam<number>;
  /** Ends with the game in play. Once the match is over, a game that never began is left out. */
  games: GameScore[];
  gamesWon: ByTeam<number>;
  /** The team that takes the game by winning the next rally. */
  gamePointTeam: Team | null;
  isMatchPoint: boolean;
  timeoutsLeft: ByTeam<number>;
  gameHasBegun: boolean;
  betweenGames: boolean;
  /** The time of the event that ended the last game, during the break after it. */
  breakStartedAt: number | null;
  justSwitchedEnds: boolean;
  lastOutcome: Outcome | null;
  ending: Ending | null;
  winner: Team | null;
}
