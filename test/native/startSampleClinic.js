import { startSampleClinic } from '../support/sampleClinic.js';

export default async function setUp() {
  process.env.SAMPLE_CLINIC_URL = await startSampleClinic();
}
