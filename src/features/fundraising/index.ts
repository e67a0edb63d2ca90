export { useAmountFormat } from './hooks/useAmountFormat';
export { useFundraisingUrl } from './hooks/useFundraisingUrl';
export { usePledgeTotals } from './hooks/usePledgeTotals';
export { FundraisingScreen } from './screens/FundraisingScreen';
export { createPledgeRepository, type PledgeRepository } from './services/pledge.repository';
export { createPledgeStore } from './store/pledgeStore';
