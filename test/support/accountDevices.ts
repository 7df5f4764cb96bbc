export const testAccountDevices = (_phone) => ({});
