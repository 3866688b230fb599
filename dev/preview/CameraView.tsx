import {useRoute} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import type {CameraViewProps} from '../../src/types/device';
import {barcodes} from '../seed/samples.json';
import './CameraView.css';
import {deviceState} from './deviceState';

/** Draws a viewfinder and offers the sample barcodes of the current route. */
export function CameraView({
  isActive,
  isTorchOn,
  onCodesDetected,
}: CameraViewProps) {
  const route = useRoute();
  const samples = barcodes.filter(({screens}) => screens.includes(route.name));

  const detectBarcode = useCallback(
    (value: string) => onCodesDetected([{value, centerDistance: 0}]),
    [onCodesDetected],
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    deviceState.detectBarcode = detectBarcode;
    return () => {
      deviceState.detectBarcode = undefined;
    };
  }, [isActive, detectBarcode]);

  return (
    <div className="camera" data-torch={isTorchOn}>
      <div className="camera-label" />
      <div
        className="camera-samples"
        role="group"
        aria-label="Sample barcodes"
        onWheel={event => event.currentTarget.scrollBy(event.deltaY, 0)}>
        {samples.map(({label, barcode}) => (
          <button
            key={label + barcode}
            title={barcode}
            disabled={!isActive}
            onClick={() => detectBarcode(barcode)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
