// The app's generator omits schemas that no operation uses. The booking page's emits every schema.
export type {
  RealtimeAuthentication,
  RealtimeEvent,
  RealtimeEventType,
} from '../../../booking/src/api/generated/schema';
