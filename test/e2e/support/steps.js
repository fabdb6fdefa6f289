export const press = (scope, name) => scope.getByRole('button', { name }).click();
export const tick = (page, name) => page.getByRole('checkbox', { name }).click();
export const confirm = (page, name) => press(page.getByRole('dialog').last(), name);
export const addressIn = (message) => /http\S+/.exec(message.text)[0];
