import {useEffect, useRef, useState} from 'react';
import {MAX_IMPORT_FILE_COUNT} from '../constants/limits';
import {formatNumber} from '../domain/formats';
import {readRecorderFiles} from '../domain/recorderFiles/readRecorderFiles';
import {createId} from '../domain/records';
import useServices from './useServices';

/**
 * Picks and reads a recorder's files for a project at `frameRate`. At most one of these is set:
 * `progress` ({fileCount, readFileCount, fileName}), `contents` ({id, fileCount, recordings,
 * skippedFiles}) and `errorMessage`.
 */
export default function useRecorderFiles(frameRate) {
  const {recorderFilePicker} = useServices();
  const [state, setState] = useState({});
  const abortController = useRef(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function readFiles(files) {
    const fileCount = files.length;
    if (fileCount > MAX_IMPORT_FILE_COUNT) {
      setState({
        errorMessage: `That’s ${formatNumber(fileCount)} files. Choose up to ${formatNumber(MAX_IMPORT_FILE_COUNT)} at a time.`,
      });
      return;
    }
    abortController.current = new AbortController();
    const {signal} = abortController.current;

    function showProgress(readFileCount) {
      if (!signal.aborted) {
        const fileName = files[readFileCount]?.name ?? '';
        setState({progress: {fileCount, readFileCount, fileName}});
      }
    }
    showProgress(0);
    const result = await readRecorderFiles(files, {
      frameRate,
      signal,
      onProgress: showProgress,
    });
    if (!signal.aborted) {
      setState({contents: {id: createId(), fileCount, ...result}});
    }
  }

  async function pickFiles() {
    try {
      await recorderFilePicker.withPickedFiles(readFiles);
    } catch {
      setState({
        errorMessage:
          'The files couldn’t be opened. Check the card or drive, then try again.',
      });
    }
  }

  function cancelReading() {
    abortController.current.abort();
    setState({});
  }

  return {...state, pickFiles, cancelReading};
}
