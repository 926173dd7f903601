import {createEmitter} from './emitter';

// iOS presents one Modal at a time. The newest request is presented, but only
// after the previous Modal has been dismissed.

const emitter = createEmitter();
let requestedIds = [];
let presentedId;

function presentNextModal() {
  presentedId ??= requestedIds.at(-1);
  emitter.emit();
}

export const subscribeToModals = emitter.subscribe;

export const hasPresentedModal = () => presentedId !== undefined;

export function requestModal(modalId) {
  requestedIds = [...requestedIds, modalId];
  presentNextModal();
}

export function cancelModalRequest(modalId) {
  requestedIds = requestedIds.filter(id => id !== modalId);
  presentNextModal();
}

export function markModalDismissed(modalId) {
  if (presentedId === modalId) {
    presentedId = undefined;
    presentNextModal();
  }
}

/** Returns 'hidden', 'open' or 'closing'. */
export function getModalPhase(modalId) {
  if (presentedId !== modalId) {
    return 'hidden';
  }
  return requestedIds.at(-1) === modalId ? 'open' : 'closing';
}
