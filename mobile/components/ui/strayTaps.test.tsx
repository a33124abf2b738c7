import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TapSurface } from './TapSurface';
import { Touchable } from './Touchable';

let now = 0;
let done;
beforeEach(() => {
  now += 10_000;
  done = [];
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

/** Presses a control that spans `top` to 50 below it. */
function press(testID, afterMs, y = 120, top = 100) {
  now += afterMs;
  fireEvent.press(screen.getByTestId(testID), {
    nativeEvent: { pageX: 100, pageY: y },
    currentTarget: { getBoundingClientRect: () => ({ left: 0, right: 390, top, bottom: top + 50 }) },
  });
}

function finger(testID, y = 120) {
  const { handlerTag } = getByGestureTestId(`${testID}-tap`);
  const move = (oldState, state) =>
    act(() => {
      const event = { handlerTag, oldState, state, absoluteX: 100, absoluteY: y };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    });
  return {
    land(afterMs) {
      now += afterMs;
      move(State.UNDETERMINED, State.BEGAN);
      return this;
    },
    lift(afterMs) {
      now += afterMs;
      move(State.BEGAN, State.ACTIVE);
      move(State.ACTIVE, State.END);
    },
  };
}

const panel = (name) => (
  <TapSurface key={name} testID={name} label={name} frame={{}} onPress={() => done.push(name)} />
);
const key = (name, rules) => (
  <Touchable key={name} testID={name} onPress={() => done.push(name)} {...rules} />
);

function StartThenBoard() {
  const [isStarted, setStarted] = useState(false);
  return isStarted ? panel('a') : <Touchable testID="start" onPress={() => setStarted(true)} />;
}

test.each([120, 400])('a panel that appears under the finger ignores a tap %i ms later', (gap) => {
  render(<StartThenBoard />);
  press('start', 0);
  finger('a').land(gap).lift(90);
  expect(done).toEqual([]);
  finger('a').land(400).lift(40);
  finger('a').land(gap).lift(40);
  expect(done).toEqual(['a', 'a']);
});

test('a row that moves under the finger ignores the second tap, and a key beside the first takes it', () => {
  render(<>{['first', 'second', 'below'].map((name) => key(name))}</>);
  press('first', 0, 145);
  press('second', 200, 145);
  press('below', 100, 160, 155);
  expect(done).toEqual(['first', 'below']);
});

test('controls that share an action take both taps, and one marked once takes the first', () => {
  const undo = { action: 'undo' };
  render(<>{[key('result', undo), key('board', undo), key('next', { once: true })]}</>);
  press('result', 0);
  press('board', 200);
  press('next', 600);
  press('next', 200);
  expect(done).toEqual(['result', 'board', 'next']);
});

test.each([
  ['that overlap by 15 ms both count', 45, 15, ['a', 'b']],
  ['that land together count once', 10, 90, ['a']],
])('two fingers %s', (_name, lag, overlap, expected) => {
  render(<>{['a', 'b'].map(panel)}</>);
  const first = finger('a').land(0);
  const second = finger('b', 600).land(lag);
  first.lift(overlap);
  second.lift(40);
  expect(done).toEqual(expected);
});

test('a thumb resting on one panel neither blocks the other nor scores', () => {
  render(<>{['a', 'b'].map(panel)}</>);
  const thumb = finger('b', 600).land(0);
  finger('a').land(300).lift(50);
  thumb.lift(300);
  expect(done).toEqual(['a']);
});
