import { Button } from 'react-native';
import { installAdapters } from '../../src/adapters';
import { createUploadPart } from '../../src/adapters/uploadPart';
import { backgroundLocation } from './backgroundLocation';
import { location } from './location';
import MapView from './MapView';
import { pushService } from './pushService';

function DatePicker({ value, onConfirm }) {
  return <Button title="Confirm date" onPress={() => onConfirm(value)} />;
}

/** Installs mock adapters. A test changes or inspects them through `adapters`. */
export function installTestAdapters(overrides) {
  installAdapters({
    apiUrl: 'https://api.pannio.example',
    DatePicker,
    MapView,
    backgroundLocation,
    createUploadPart,
    location,
    openSocket: jest.fn(),
    pushService,
    shareLink: jest.fn(),
    subscribeToNetwork: jest.fn(),
    tokenStorage: { readToken: jest.fn(), writeToken: jest.fn(), deleteToken: jest.fn() },
    tokeniseCard: jest.fn(),
    ...overrides,
  });
}
