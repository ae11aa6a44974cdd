import { applyEnter, applyStartNow } from '~/domain/detection/arrival';
import { applyCloseNow, applyExit, applySetEnd } from '~/domain/detection/departure';
import type {
  DetectionChange,
  DetectionEvent,
  DetectionState,
} from '~/domain/detection/detectionState';

/** The pure transition function of detection. Returns null when `event` changes nothing. */
export function applyDetectionEvent(
  state: DetectionState,
  event: DetectionEvent
): DetectionChange | null {
  switch (event.type) {
    case 'enter':
      return applyEnter(state, event.at);
    case 'exit':
      return applyExit(state, event.at);
    case 'startNow':
      return applyStartNow(state, event.at, event.plannedShift);
    case 'closeNow':
      return applyCloseNow(state, event.at);
    case 'setEnd':
      return applySetEnd(state, event.at);
  }
}
