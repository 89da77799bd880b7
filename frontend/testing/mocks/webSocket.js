import WebSocket from 'ws';
import { phone } from '../phone';

// A real socket that tests can reach, to stall it as a change of network does.
export class PhoneSocket extends WebSocket {
  constructor(url) {
    super(url);
    phone.socket = this;
  }
}
