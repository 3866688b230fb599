import {subscribeToPullListEvents} from '../../../src/services/api/pullListEvents';
import {FakeWebSocket} from '../../support/FakeWebSocket';

function openSubscription() {
  const onChange = jest.fn();
  const unsubscribe = subscribeToPullListEvents({
    baseUrl: 'https://api.example.org',
    token: 'secret',
    onChange,
  });
  return {onChange, unsubscribe, socket: FakeWebSocket.instances[0]!};
}

it('sends the token as a subprotocol, not in the URL', () => {
  expect(openSubscription().socket).toMatchObject({
    url: 'wss://api.example.org/pulllists/events',
    protocols: ['bearer', 'secret'],
  });
});

it('reports the branch of an event', () => {
  const {socket, onChange} = openSubscription();

  socket.onmessage?.({data: '{"branchId":"law"}'});

  expect(onChange).toHaveBeenCalledWith('law');
});

it('reports a change on connecting, because events can have been missed', () => {
  const {socket, onChange} = openSubscription();

  socket.onopen?.();

  expect(onChange).toHaveBeenCalledWith();
});

it.each([
  {closeCode: 1006, expectedSocketCount: 2},
  {closeCode: 4401, expectedSocketCount: 1},
])(
  'has opened $expectedSocketCount sockets after close code $closeCode',
  ({closeCode, expectedSocketCount}) => {
    openSubscription().socket.close(closeCode);

    jest.runOnlyPendingTimers();

    expect(FakeWebSocket.instances).toHaveLength(expectedSocketCount);
  },
);

it('does not reconnect after unsubscribing', () => {
  openSubscription().unsubscribe();

  jest.runOnlyPendingTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
