import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Appointment } from '@/services/api/generated/api';

import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
} from '../../../dev/test-api';
import type { DevServer } from '../../../dev/test-server';

const testDate = '2027-01-12';
const axisWidth = 46;
const minuteHeight = 80 / 60;

export interface Slot {
  /** Defaults to `testDate`. */
  date?: string;
  staffId: string;
  /** As `HH:mm`. */
  time: string;
}

type AppointmentOverrides = Partial<Parameters<typeof createTestAppointment>[1] & { date: string }>;

/** Creates Dana's business with a 60-minute Haircut and the client Noa Cohen. */
export async function createCalendarFixture(server: DevServer) {
  const owner = await createTestBusiness(server);
  const service = await createTestService(owner);
  const client = await createTestClient(owner);

  return {
    owner,
    service,
    client,
    staffId: owner.staffId,
    /** Books Noa's haircut with Dana at `time` in standard time, by default on `testDate`. */
    bookAppointment: (time: string, { date = testDate, ...overrides }: AppointmentOverrides = {}) =>
      createTestAppointment(owner, {
        clientId: client.id,
        serviceId: service.id,
        startsAt: `${date}T${time}:00+02:00`,
        ...overrides,
      }),
    fetchStartTime: async ({ id }: Appointment) =>
      new Date((await owner.get<Appointment>(`/appointments/${id}`)).startsAt).toISOString(),
  };
}

/** Returns a pattern for the label of a block or free slot that contains `parts` in this order. */
export function buildLabelPattern(...parts: string[]): RegExp {
  return new RegExp(parts.join('.*'));
}

export function findBlock(...parts: string[]) {
  return screen.findByLabelText(buildLabelPattern(...parts));
}

export function queryBlock(...parts: string[]) {
  return screen.queryByLabelText(buildLabelPattern(...parts));
}

export function waitForBlockRemoval(...parts: string[]): Promise<void> {
  return waitFor(() => expect(queryBlock(...parts)).not.toBeOnTheScreen());
}

function findColumn({ date = testDate, staffId }: Slot) {
  return screen.findByTestId(`calendar-column/${date}/${staffId}`);
}

/** Returns a point five minutes into the slot, on a grid that is scrolled to midnight. */
function getSlotY({ time }: Slot): number {
  const [hours, minutes] = time.split(':').map(Number);
  return (hours * 60 + minutes + 5) * minuteHeight;
}

async function getSlotX(slot: Slot): Promise<number> {
  let element = await findColumn(slot);
  while (!StyleSheet.flatten(element.props.style)?.width) element = element.parent!;
  const { start, width } = StyleSheet.flatten(element.props.style);
  return axisWidth + start + width / 2;
}

export async function pressSlot(slot: Slot): Promise<void> {
  const column = await findColumn(slot);
  fireEvent(column, 'pressIn', { nativeEvent: { locationY: getSlotY(slot) } });
  fireEvent.press(column);
}

interface DragOptions {
  isRightToLeft?: boolean;
  finalState?: State;
}

/** Long-presses the block at `from`, drags it to `to` and releases it. */
export async function dragBlock(from: Slot, to: Slot, options: DragOptions = {}): Promise<void> {
  async function getPoint(slot: Slot) {
    const x = await getSlotX(slot);
    return { x: options.isRightToLeft ? Dimensions.get('window').width - x : x, y: getSlotY(slot) };
  }
  const start = await getPoint(from);
  const end = await getPoint(to);

  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('calendar-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
      { state: State.ACTIVE, ...end },
      { state: options.finalState ?? State.END, ...end },
    ]),
  );
}

/** Swipes by `translationX` points, which is negative towards the left of the screen. */
export function fireSwipe(testId: string, translationX: number): Promise<void> {
  return act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
