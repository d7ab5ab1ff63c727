import arabic from '../../src/locales/ar.json';
import english from '../../src/locales/en.json';
import { accessibilityFaults, dialog, wideViewport } from '../browsing/support';
import { button, signIn } from '../support/app';
import { phoneViewport } from '../support/chromium';
import { cameraTest as test, expect, matching, radio } from './support';

async function furnish(backend) {
  const [member, editor] = [backend.api(), backend.api('editor')];
  const [me, colleague] = [await member.me(), await editor.me()];
  await backend.api('admin').setPolicy({ allowExternalLinks: true });
  const file = await member.upload(me.homeFolderId, 'Method statement.txt', 'Wear a helmet');
  await member.share(file.id, colleague.id, { expiresAt: '2999-01-01T00:00:00Z' });
  await member.call('PUT', `/folders/${me.homeFolderId}/members/${colleague.id}`, {
    permission: 'edit',
  });
  await editor.uploadVersion(file, 'Wear a helmet and boots');
  const comment = { body: '@Test member is the crane booked for Friday?', mentions: [me.id] };
  await editor.call('POST', `/files/${file.id}/comments`, comment);
}

const narrow = { ...phoneViewport, width: 360 };

for (const [appearance, viewport, words] of [
  ['light', narrow, english],
  ['dark', wideViewport, english],
  ['dark', narrow, arabic],
] as const) {
  test.describe(`${appearance}, ${viewport.width} px wide, ${words.activity.title}`, () => {
    test.use({ viewport });

    test('the screens for working together pass axe', async ({ page, context, backend }, info) => {
      test.slow();
      const faults: string[] = [];
      async function inspect(screen: string, landmark) {
        await expect(landmark).toBeVisible();
        faults.push(...(await accessibilityFaults(page)).map((fault) => `${screen}: ${fault}`));
        await page.screenshot({ path: info.outputPath(`${screen}.png`) });
      }
      const press = (name: string) => button(page, name).last().click();
      const close = () => button(dialog(page), words.common.close).click();
      const { sharing, actions, capture } = words;
      await furnish(backend);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.addInitScript(
        (name) => localStorage.setItem('satchel-appearance', name),
        appearance,
      );
      await signIn(page, backend);
      if (words === arabic) {
        await press('Settings');
        await matching(page, /^Language/).click();
        await radio(page, 'العربية').click();
        await press(words.home.title);
      }

      await inspect('home', button(page, capture.title));
      await press(capture.title);
      await inspect('refusal', page.getByText(capture.obstacles.camera));
      await context.grantPermissions(['camera']);
      await press(words.common.retry);
      await inspect('camera', button(page, capture.shutter.photo).and(page.locator(':enabled')));
      await press(capture.shutter.photo);
      await inspect('place', button(page, words.uploads.here));
      await close();

      await matching(page, new RegExp(`^${words.home.myFiles}, `)).click();
      await press(words.folder.actions);
      await press(actions.members);
      await inspect('members', dialog(page).getByText('Test editor'));
      await close();

      await matching(page, new RegExp(`^${words.activity.title}`)).click();
      const event = matching(page, /^Method statement/).first();
      await inspect('activity', event);
      await event.click();
      await press(actions.comments);
      await press(words.comments.mention);
      await inspect('comments', matching(page, /Test admin/));
      await close();
      await press(actions.share);
      await inspect('shares', dialog(page).getByText('Test editor'));
      await press(sharing.add);
      await radio(page, sharing.expiries.date).click();
      await inspect('share', dialog(page).getByText('Test admin'));
      await close();
      await press(sharing.link);
      await press(sharing.createLink);
      await inspect('link', button(page, sharing.copyLink));
      expect(faults).toEqual([]);
    });
  });
}
