export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
export const controlUrl = process.env.EXPO_PUBLIC_CONTROL_URL ?? 'http://localhost:3001';
