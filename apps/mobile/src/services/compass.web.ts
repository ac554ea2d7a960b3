/** expo-sensors has no magnetometer in a browser, so the Qibla is shown as a bearing. */
export const watchCompass = () => () => {};
