export { QueueScreen as default } from '@/features/sync/queue-screen';
