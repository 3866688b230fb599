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

  const printing = useMutation({
    mutationFn: async () => {
      const {html} = await api.createReceipt(request);
      await printHtml({html, jobName: t('receipt.title')});
    },
  });

  const emailing = useMutation({
    mutationFn: async (emailAddress?: string) => {
      const {id} = await api.createReceipt(request);
      return api.emailReceipt(id, {emailAddress});
    },
    onMutate: () => printing.reset(),
  });

  const emailedReceipt = emailing.data;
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
    printReceipt: printing.mutate,
    emailReceipt: emailing.mutate,
    isPrinting: printing.isPending,
    isEmailing: emailing.isPending,
    deliveryState: delivery.data ?? 'notRequested',
    error: printing.error ?? emailing.error,
    retryFailedAction: () =>
      printing.error ? printing.mutate() : emailing.mutate(emailing.variables),
  };
}
