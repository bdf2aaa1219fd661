import { Platform, Share } from 'react-native';
import { shareLink } from './share';

const URL = 'https://api.pannio.example/workshop/1';

test('passes the link in the field that the platform reads', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await shareLink({ message: 'Spreetal', url: URL });

  expect(Share.share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'Spreetal', url: URL },
      android: { message: `Spreetal ${URL}` },
    }),
  );
});
