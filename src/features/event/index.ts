export { CountdownBadge } from './components/CountdownBadge';
export { useEvent, useEventPhase } from './hooks/useEvent';
export { createEventRepository, type EventRepository } from './services/event.repository';
export { createEventStore } from './store/eventStore';
