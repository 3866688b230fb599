import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {
  type AppError,
  type AppErrorCode,
  convertToAppError,
} from '../utils/errors';
import {useScanFeedback} from './useScanFeedback';

export type ScanRequest = {
  /** The idempotency key. It stays the same when a scan with an unknown outcome is repeated. */
  id: string;
  barcode: string;
};

type ScanFailure = ScanRequest & {error: AppError};
type State = {
  requests: ScanRequest[];
  failures: ScanFailure[];
  hasScanned: boolean;
};

export type ScanProcessor = {
  /** Newest first. A later scan removes only informational failures. */
  failures: ScanFailure[];
  waitingCount: number;
  hasScanned: boolean;
  /** True if the latest scan failed, so that the previous scan's result must not be shown. */
  didLastScanFail: boolean;
  submitBarcode: (barcode: string) => void;
  dismissFailure: (id: string) => void;
  dismissAllFailures: () => void;
  /** Calls `action` once all submitted scans are processed, unless one of them fails. */
  runWhenIdle: (action: () => void) => void;
};

const INFORMATIONAL_CODES: AppErrorCode[] = [
  'already_scanned',
  'not_on_pull_list',
  'shelf_list_ended',
];

export function isInformational(error: AppError): boolean {
  return INFORMATIONAL_CODES.includes(error.code);
}

function addRequest(
  {requests, failures}: State,
  {id, barcode}: ScanRequest,
): State {
  const repeatedFailure = failures.find(
    failure => failure.barcode === barcode && failure.error.isRetryable,
  );
  return {
    requests: [...requests, {id: repeatedFailure?.id ?? id, barcode}],
    failures: failures.filter(
      failure => failure.barcode !== barcode && !isInformational(failure.error),
    ),
    hasScanned: true,
  };
}

/**
 * Calls `processScan` for one barcode at a time, in submission order. Each call sees the state
 * that the previous one set. While `isPaused`, barcodes wait.
 */
export function useScanProcessor(
  processScan: (request: ScanRequest) => Promise<void>,
  isPaused = false,
): ScanProcessor {
  const playFeedback = useScanFeedback();
  const [{requests, failures, hasScanned}, setState] = useState<State>({
    requests: [],
    failures: [],
    hasScanned: false,
  });
  const [didLastScanFail, setDidLastScanFail] = useState(false);
  const [idleAction, setIdleAction] = useState<() => void>();
  const startedRequestRef = useRef<ScanRequest>(null);
  const currentRequest = isPaused ? undefined : requests[0];

  const processRequest = useEffectEvent(async (request: ScanRequest) => {
    try {
      await processScan(request);
      setDidLastScanFail(false);
    } catch (error) {
      playFeedback('alert');
      setDidLastScanFail(true);
      setIdleAction(undefined);
      setState(state => ({
        ...state,
        failures: [
          {...request, error: convertToAppError(error)},
          ...state.failures,
        ],
      }));
    }
    setState(state => ({...state, requests: state.requests.slice(1)}));
  });

  useEffect(() => {
    // A pause can begin and end while one request is being processed.
    if (currentRequest && currentRequest !== startedRequestRef.current) {
      startedRequestRef.current = currentRequest;
      processRequest(currentRequest);
    }
  }, [currentRequest]);

  useEffect(() => {
    if (idleAction && requests.length === 0) {
      setIdleAction(undefined);
      idleAction();
    }
  }, [idleAction, requests.length]);

  const submitBarcode = useCallback((barcode: string) => {
    const id = createUuid();
    setState(state => addRequest(state, {id, barcode}));
  }, []);

  const dismissAllFailures = useCallback(
    () => setState(state => ({...state, failures: []})),
    [],
  );

  return {
    failures,
    waitingCount: requests.length,
    hasScanned,
    didLastScanFail,
    submitBarcode,
    dismissFailure: id =>
      setState(state => ({
        ...state,
        failures: state.failures.filter(failure => failure.id !== id),
      })),
    dismissAllFailures,
    runWhenIdle: action => setIdleAction(() => action),
  };
}
