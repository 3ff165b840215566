import { startMarket } from '../../support/market';

const market = await startMarket();
process.send(market.url);
process.once('disconnect', () => void market.close());
