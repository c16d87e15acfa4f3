// This project holds both the backend and the app, so React Native's timers hide Node's.
declare function setTimeout(callback: () => void, ms?: number): NodeJS.Timeout & number;
declare function setInterval(callback: () => void, ms?: number): NodeJS.Timeout & number;
