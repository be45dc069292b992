// react-native-web ships no types, and React Native's no longer include this module.
declare module 'react-native-web' {
  export const InteractionManager: { setDeadline: (deadlineMs: number) => void };
}
