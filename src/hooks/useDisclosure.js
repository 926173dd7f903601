import {useCallback, useState} from 'react';

/**
 * The state of a sheet or dialog. `subject` is the argument of `openWith`; it
 * remains after `close`, so the content is stable during the closing animation.
 */
export default function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);
  const [subject, setSubject] = useState(undefined);

  const openWith = useCallback(nextSubject => {
    setSubject(nextSubject);
    setIsVisible(true);
  }, []);
  const open = useCallback(() => openWith(undefined), [openWith]);
  const close = useCallback(() => setIsVisible(false), []);

  return {isVisible, subject, open, openWith, close};
}
