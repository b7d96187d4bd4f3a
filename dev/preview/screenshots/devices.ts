export const devices = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 20, bottom: 20 } },
  portraitTablet: { viewport: { width: 820, height: 1180 }, insets: { top: 20, bottom: 20 } },
};

export type DeviceName = keyof typeof devices;

export const defaultDevices: DeviceName[] = ['phone', 'small', 'tablet'];
