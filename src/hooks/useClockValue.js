import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useReducer} from 'react';
import {createEmitter} from '../services/emitter';

/** One timer for all its subscribers, so that they render in one batch. */
function createTicker(intervalMs) {
  const emitter = createEmitter();
  let subscriberCount = 0;
  let timer;

  return function subscribeToTicks(listener) {
    const unsubscribe = emitter.subscribe(listener);
    subscriberCount += 1;
    if (subscriberCount === 1) {
      timer = setInterval(emitter.emit, intervalMs);
    }
    return () => {
      unsubscribe();
      subscriberCount -= 1;
      if (subscriberCount === 0) {
        clearInterval(timer);
      }
    };
  };
}

const TICKERS = {frame: createTicker(33), second: createTicker(1000)};

let batchTimeMs = null;

/** `Date.now()`, held constant during one batch of renders, so that synchronized timecodes show the same frame. */
function getBatchTimeMs() {
  if (batchTimeMs === null) {
    batchTimeMs = Date.now();
    Promise.resolve().then(() => {
      batchTimeMs = null;
    });
  }
  return batchTimeMs;
}

/**
 * Returns `getValue(nowMs)`, and renders again when that value changes.
 * It is checked each `resolution` ('frame' or 'second'), and only while the
 * screen is focused. `getValue` returns a primitive or a stable reference.
 */
export default function useClockValue(
  getValue,
  {resolution = 'second', isEnabled = true} = {},
) {
  const isTicking = useIsFocused() && isEnabled;
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const value = getValue(getBatchTimeMs());

  const handleTick = useEffectEvent(() => {
    if (getValue(getBatchTimeMs()) !== value) {
      forceRender();
    }
  });
  useEffect(() => {
    if (isTicking) {
      return TICKERS[resolution](() => handleTick());
    }
  }, [isTicking, resolution]);

  return value;
}
