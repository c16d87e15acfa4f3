import 'react-native';

// This project holds both the backend and the app, so React Native's timers would hide Node's.
declare global {
  function setTimeout(callback: () => void, ms?: number): NodeJS.Timeout & number;
  function setInterval(callback: () => void, ms?: number): NodeJS.Timeout & number;
}
