import sharp from 'sharp';
import { loadSampleContent, loadSampleImages } from '../../sample/loadSampleContent.mjs';
import { DEFAULT_START_DATE, formatTimestamp } from '../../sample/sampleDates.mjs';
import { ATTENDEES } from '../../sample/testLogins.mjs';

/** Publishes the sample congress with Day 1 on `startDate`, and registers the test attendees. */
export async function seedSample(api, startDate = DEFAULT_START_DATE) {
  const imageUrls = await uploadSampleImages(api);
  for (const attendee of Object.values(ATTENDEES)) {
    await api.putRegistration(attendee);
  }
  await api.publishContent(loadSampleContent({ startDate, imageUrls }));

  const { registrationId, checkInTime } = ATTENDEES.checkedIn;
  const scannedAtMs = Math.min(Date.parse(formatTimestamp(startDate, checkInTime)), Date.now());
  await api.postCheckIn({ registrationId, scannedAt: new Date(scannedAtMs).toISOString() });
}

async function uploadSampleImages(api) {
  const imageUrls = {};
  for (const { id, svg } of loadSampleImages()) {
    const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
    imageUrls[id] = await api.uploadImage(`${id}.jpg`, bytes);
  }
  return imageUrls;
}
