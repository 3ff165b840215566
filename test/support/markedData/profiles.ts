import { randomUUID } from 'node:crypto';
import { sampleUpiDestination } from '../earnings';
import { mailedCode } from '../mail';
import type { Market } from '../market';
import { bandra, newBaker, newCustomer, newEmail, newRider, PASSWORD } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { marks } from './marks';

export async function createMarkedPeople(market: Market) {
  const { text, lat } = marks.baker;
  const baker = await newBaker(market, {
    businessName: text,
    bio: text,
    address: text,
    locality: { ...bandra, name: text, lat },
  });
  const people = {
    baker,
    customer: await newCustomer(market),
    rider: await newRider(market, baker),
  };

  for (const [role, person] of Object.entries(people)) {
    const email = `${marks[role].text}-${newEmail()}`;
    await person.updateMe({ name: marks[role].text, phone: marks[role].phone });
    await person.changeEmail({ email, currentPassword: PASSWORD });
    await person.confirmEmail({ code: await mailedCode(market, email) });
    await person.setPushToken({ token: `ExponentPushToken[${marks[role].text}-${randomUUID()}]` });
    person.email = email;
  }

  await baker.savePayoutDestination({
    ...sampleUpiDestination,
    holderName: text,
    upiId: `${text}@okbank`,
  });
  await baker.savePortfolioItem({ imageId: await uploadSmallPhoto(baker), caption: text });
  return people;
}
