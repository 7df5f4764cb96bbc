export const testMapDevices = (_phone) => ({});
