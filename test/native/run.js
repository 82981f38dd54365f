import jest from 'jest';
import { startSampleClinic } from '../support/sampleClinic.js';

process.env.SAMPLE_CLINIC_URL = await startSampleClinic();
process.env.NODE_ENV = 'test';
await jest.run(['--config', 'test/native/jest.config.js', ...process.argv.slice(2)]);
