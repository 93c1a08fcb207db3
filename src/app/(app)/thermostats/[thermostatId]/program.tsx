export { WeeklyProgramScreen as default } from '@/screens/WeeklyProgram/WeeklyProgramScreen';
