import 'react-native';

// This project joins the backend, the app and the browser, whose globals would hide each other.
declare global {
  function setTimeout(callback: () => void, ms?: number): NodeJS.Timeout & number;
  function setInterval(callback: () => void, ms?: number): NodeJS.Timeout & number;

  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}
