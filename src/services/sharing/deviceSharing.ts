export const deviceSharing = {};
