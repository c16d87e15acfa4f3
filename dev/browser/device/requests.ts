import { surroundings } from '../surroundings';
import { readUri } from './fileUris';

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** React Native's FormData takes a file by its address. */
class PhoneFormData extends FormData {
  override append(field: string, value: string | Blob | FilePart): void {
    if (typeof value === 'object' && 'uri' in value) {
      super.append(field, new File([readUri(value.uri)], value.name, { type: value.type }));
    } else {
      super.append(field, value);
    }
  }
}

/** While the panel says offline, a request fails as it does with no signal, and nothing is sent. */
class PhoneRequest extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, surroundings.getState().offline ? 'blob:offline' : url);
  }
}

/** These two are globals on a phone too, so they are not members of the device. */
export function imitatePhoneRequests(): void {
  Object.assign(window, { FormData: PhoneFormData, XMLHttpRequest: PhoneRequest });
}
