import axios from 'axios';
import { httpAdapter } from './httpAdapter';

const xhrAdapter = jest.fn().mockResolvedValue({ status: 200, data: '' });
const getAdapter = jest.spyOn(axios, 'getAdapter').mockReturnValue(xhrAdapter);

it('sends requests through the XHR adapter', async () => {
  await axios.get('/report', { adapter: httpAdapter });

  expect(getAdapter).toHaveBeenLastCalledWith('xhr');
});

it('disables cookies and keeps the other options', async () => {
  await axios.get('/report', { adapter: httpAdapter, timeout: 20_000 });

  expect(xhrAdapter).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: '/report',
      timeout: 20_000,
      withCredentials: false,
    }),
  );
});
