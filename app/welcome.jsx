import { WelcomeForm } from '@/components/planYear/WelcomeForm';

export default function WelcomeScreen() {
	return <WelcomeForm />;
}
