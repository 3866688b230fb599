import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../context/DeviceServicesContext';
import {useApi} from '../context/StaffSessionContext';
import type {Receipt, ReceiptRequest} from '../types/api';

const DELIVERY_POLL_INTERVAL_MS = 1_000;

type ReceiptActions = {
  printReceipt: () => void;
  /** Without `emailAddress`, the server uses the address on file. */
  emailReceipt: (emailAddress?: string) => void;
  isPrinting: boolean;
  isEmailing: boolean;
  deliveryState: Receipt['deliveryState'];
  error: Error | null;
  retryFailedAction: () => void;
};

/** The server renders the receipt only when it is printed or emailed. */
export function useReceipt(request: ReceiptRequest): ReceiptActions {
  const {t} = useTranslation();
  const api = useApi();
  const {printHtml} = useDeviceServices();

  const printMutation = useMutation({
    mutationFn: async () => {
      const {html} = await api.createReceipt(request);
      await printHtml({html, jobName: t('receipt.title')});
    },
  });

  const emailMutation = useMutation({
    mutationFn: async (emailAddress?: string) => {
      const {id} = await api.createReceipt(request);
      return api.emailReceipt(id, {emailAddress});
    },
    onMutate: () => printMutation.reset(),
  });

  const emailedReceipt = emailMutation.data;
  const delivery = useQuery({
    queryKey: ['receipts', emailedReceipt?.id],
    queryFn: emailedReceipt
      ? async () => (await api.getReceipt(emailedReceipt.id)).deliveryState
      : skipToken,
    initialData: emailedReceipt?.deliveryState,
    refetchInterval: query =>
      query.state.data === 'queued' && DELIVERY_POLL_INTERVAL_MS,
  });

  return {
    printReceipt: printMutation.mutate,
    emailReceipt: emailMutation.mutate,
    isPrinting: printMutation.isPending,
    isEmailing: emailMutation.isPending,
    deliveryState: delivery.data ?? 'notRequested',
    error: printMutation.error ?? emailMutation.error,
    retryFailedAction: () =>
      printMutation.error
        ? printMutation.mutate()
        : emailMutation.mutate(emailMutation.variables),
  };
}
