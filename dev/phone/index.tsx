import { registerRootComponent } from 'expo';

import { createPhone } from '@/services/device';

import { ContractScreen } from './ContractScreen';

const device = createPhone();

registerRootComponent(() => <ContractScreen device={device} />);
