import './src/lib/no-eval';
import './src/crash-reports';
import './src/features/alerts/background';
import 'expo-router/entry';
