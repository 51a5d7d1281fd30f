import { floorPlan, kitchen } from '../server/test/photos/drawings';
import { expect, expectAccessible, SOLD_HOME, test } from './support';

test("the agent's photos grade the subject, and their own grade overrides that", async ({
  page,
  chat,
  agent,
}) => {
  const id = await agent.converse(`comps for ${SOLD_HOME}`);
  const subject = async () =>
    (await agent.call('GET', `/conversations/${id}/messages`)).items[1].cards[0].data.compSet.subject;
  await agent.open(page, `/app/chat?conversationId=${id}`);
  await chat.button('Review comps').click();
  await page.getByRole('tab', { name: 'Subject' }).click();
  await expect(page.getByText(/Invented for the demo/)).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await chat.button('Add photos').click();
  const files = [await kitchen('worn'), await floorPlan(), Buffer.from('no photo')];
  await (
    await chooser
  ).setFiles(files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
  await expect(page.getByText('From 1 photo · low confidence')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('Floor plan')).toBeVisible();
  await expect(page.getByText(/Couldn’t add 1 photo. The file is not/)).toBeVisible();
  expect((await subject()).conditionSource).toBe('uploads');
  await expectAccessible(page);

  await chat.button('Set the grade yourself').click();
  await page.getByRole('radio', { name: /C2 Like new/ }).click();
  await expect(page.getByText(/Your grade. The photos say/)).toBeVisible();
  expect(await subject()).toMatchObject({ conditionSource: 'agent', conditionScore: 8.5 });

  await chat.button(/Remove photo 2/).click();
  await chat.button('Remove').click();
  await expect(page.getByText('Floor plan')).toBeHidden();
});
