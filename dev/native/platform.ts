export const onAndroid = process.env.EXPO_OS === 'android';

export const codedError = (code: string) => Object.assign(new Error(code), { code });
