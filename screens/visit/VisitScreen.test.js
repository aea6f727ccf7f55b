import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';

import { flushPendingWork, launchApp, pressControl } from '../../test/launchApp';
import { createTestServer } from '../../test/testServer';
import { createVisitContent, PRODUCTS } from '../../test/visitContent';

const DIAGRAM = { name: /^Map of Museum Conference Centre/ };

function launchWithContent(path, fields, options) {
  return launchApp({ path, server: createTestServer(createVisitContent(fields)), ...options });
}

/** Jest has no layout, so this reports the height of the sections above the contacts. */
async function layOutSections(height) {
  fireEvent(screen.getByText('Partner hotels'), 'layout', { nativeEvent: { layout: { height } } });
  await flushPendingWork();
}

describe('Visit', () => {
  test('Open in maps searches the system maps for the venue', async () => {
    const { services } = await launchWithContent('visit');

    await pressControl('button', 'Open in maps');

    expect(services.links.open).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?q=Museum%20Conference%20Centre%2C%20Cairo&sll=30.0085,31.2482',
        android: 'geo:30.0085,31.2482?q=Museum%20Conference%20Centre%2C%20Cairo',
      }),
    );
  });

  test.each([
    ['WhatsApp', 'whatsapp://send?phone=447700900123'],
    ['Call', 'tel:+442079460123'],
    ['Email', 'mailto:team@example.com'],
    ['Congress office, +44 20 7946 0123', 'tel:+442079460123'],
  ])('the button "%s" opens %s', async (name, expectedUrl) => {
    const { services } = await launchWithContent('visit');

    await pressControl('button', name);

    expect(services.links.open).toHaveBeenCalledWith(expectedUrl);
  });

  test('a link that no app handles shows a toast', async () => {
    const { services } = await launchWithContent('visit');
    services.links.open.mockRejectedValue(new Error('no activity handles the URL'));

    await pressControl('button', 'WhatsApp');

    expect(screen.getByText('No app available')).toBeOnTheScreen();
  });

  test('an unknown contact kind shows its value and no button', async () => {
    const contactChannels = [{ kind: 'telegram', value: '@congress', label: 'Telegram' }];
    await launchWithContent('visit', { contactChannels });

    expect(screen.getByText('@congress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Telegram/ })).not.toBeOnTheScreen();
  });

  test('empty sections are hidden', async () => {
    await launchWithContent('visit', { hotels: [], attractions: [], contactChannels: [] });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Visit', 'Museum Conference Centre']);
  });

  test('a request for the contact section scrolls to it', async () => {
    await launchWithContent('visit?section=contact');

    await layOutSections(700);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 700, animated: false });
  });

  test('a request for an empty contact section shows a toast', async () => {
    await launchWithContent('visit?section=contact', { contactChannels: [] });

    await layOutSections(700);

    expect(screen.getByText("The organisers haven't added contact details yet")).toBeOnTheScreen();
  });
});

describe('the map', () => {
  const NativeMap = () => <View testID="native-map" />;

  test('is the native one while online', async () => {
    await launchWithContent('visit', {}, { NativeMap });

    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
    expect(screen.queryByRole('img', DIAGRAM)).not.toBeOnTheScreen();
  });

  test('is the diagram while offline', async () => {
    const { services } = await launchWithContent('visit', {}, { NativeMap });

    await services.network.setIsOnline(false);

    expect(screen.getByRole('img', DIAGRAM)).toBeOnTheScreen();
    expect(screen.queryByTestId('native-map')).not.toBeOnTheScreen();
  });

  test('is the diagram behind a captive portal', async () => {
    const { publishContent, server } = await launchWithContent('visit', {}, { NativeMap });
    server.mock.onGet('/content/version').reply(200, '<html>Wi-Fi sign-in</html>');

    await publishContent(server.content);

    expect(screen.getByRole('img', DIAGRAM)).toBeOnTheScreen();
  });

  test('is the diagram, naming each hotel, in a build without a native map', async () => {
    await launchWithContent('visit');

    expect(screen.getByRole('img', DIAGRAM)).toHaveAccessibleName(
      'Map of Museum Conference Centre. Garden Hotel: 0.8 km from the venue. River Inn: 2.4 km from the venue',
    );
  });
});

describe('details', () => {
  test('a hotel opens from the list and books in the in-app browser', async () => {
    const { services } = await launchWithContent('visit');
    await pressControl('button', 'Garden Hotel, 0.8 km from the venue');
    expect(screen.getByText('Around a palm courtyard.')).toBeOnTheScreen();

    await pressControl('button', 'Book a room');

    expect(services.browser.open).toHaveBeenCalledWith('https://example.com/garden');
  });

  test('a hotel without a booking link has no booking button', async () => {
    await launchWithContent('hotels/river');

    expect(screen.getByRole('heading', { name: 'River Inn' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book a room' })).not.toBeOnTheScreen();
  });

  test('an attraction opens from the list', async () => {
    await launchWithContent('visit');

    await pressControl('button', 'Giza plateau');

    expect(screen.getByText('Three pyramids.')).toBeOnTheScreen();
  });

  test.each([
    ['hotels/unknown', 'This hotel is not listed'],
    ['attractions/unknown', 'This place is not listed'],
  ])('the link %s says that its target is missing', async (path, expectedTitle) => {
    await launchWithContent(path);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('Registration', () => {
  const masterclassUrl = PRODUCTS[2].registrationUrl;

  test('Register opens the in-app browser', async () => {
    const { services } = await launchWithContent('registration');

    await pressControl('button', 'Register for Masterclass');

    expect(services.browser.open).toHaveBeenCalledWith(masterclassUrl);
    expect(services.links.open).not.toHaveBeenCalled();
  });

  test('the external-link button opens the system browser', async () => {
    const { services } = await launchWithContent('registration');

    await pressControl('button', 'Open Masterclass in your browser');

    expect(services.links.open).toHaveBeenCalledWith(masterclassUrl);
    expect(services.browser.open).not.toHaveBeenCalled();
  });

  test('Register uses the system browser when the in-app one fails', async () => {
    const { services } = await launchWithContent('registration');
    services.browser.open.mockRejectedValue(new Error('no Custom Tabs provider'));

    await pressControl('button', 'Register for Masterclass');

    expect(services.links.open).toHaveBeenCalledWith(masterclassUrl);
  });

  test.each(['Register for Masterclass', 'Open Masterclass in your browser'])(
    'offline, "%s" opens nothing and says why',
    async (name) => {
      const { services } = await launchWithContent('registration');
      await services.network.setIsOnline(false);

      await pressControl('button', name);

      expect(screen.getByText('Registration needs an internet connection')).toBeOnTheScreen();
      expect(services.browser.open).not.toHaveBeenCalled();
      expect(services.links.open).not.toHaveBeenCalled();
    },
  );

  test('a product of an unknown kind has a card', async () => {
    const products = [{ ...PRODUCTS[0], kind: 'gala_dinner', title: 'Gala dinner' }];
    await launchWithContent('registration', { products });

    expect(screen.getByRole('button', { name: 'Register for Gala dinner' })).toBeOnTheScreen();
  });

  test('without products it says that registration is not open', async () => {
    await launchWithContent('registration', { products: [] });

    expect(screen.getByRole('heading', { name: 'Registration is not open' })).toBeOnTheScreen();
  });
});

describe('picture prefetch', () => {
  const FIRST_URL = 'https://api.example.com/files/first.jpg';
  const SECOND_URL = 'https://images.example.com/second.jpg';

  function launchWithPictures(prefetch) {
    const { speakers, attractions } = createVisitContent();
    const fields = {
      speakers: speakers.map((speaker) => ({ ...speaker, photoUrl: '/files/first.jpg' })),
      attractions: [{ ...attractions[0], imageUrl: SECOND_URL }, attractions[1]],
    };
    return launchWithContent('settings', fields, { images: { prefetch } });
  }

  test('requests each distinct URL once, also after a failure', async () => {
    const prefetch = jest.fn().mockRejectedValue(new Error('download failed'));

    await launchWithPictures(prefetch);

    expect(prefetch.mock.calls).toEqual([[FIRST_URL], [SECOND_URL]]);
  });

  test('waits for one URL before it requests the next', async () => {
    const prefetch = jest.fn(() => new Promise(() => {}));

    await launchWithPictures(prefetch);

    expect(prefetch.mock.calls).toEqual([[FIRST_URL]]);
  });

  test('stops when the phone goes offline', async () => {
    let finishDownload;
    const prefetch = jest.fn(() => new Promise((resolve) => (finishDownload = resolve)));
    const { services } = await launchWithPictures(prefetch);

    await services.network.setIsOnline(false);
    finishDownload(false);
    await flushPendingWork();

    expect(prefetch.mock.calls).toEqual([[FIRST_URL]]);
  });

  test('runs again after a sync that finds no new version', async () => {
    const prefetch = jest.fn().mockResolvedValue(false);
    const { publishContent, server } = await launchWithPictures(prefetch);
    prefetch.mockClear();

    await publishContent(server.content);

    expect(prefetch.mock.calls).toEqual([[FIRST_URL], [SECOND_URL]]);
  });
});
