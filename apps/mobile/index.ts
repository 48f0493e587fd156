import './src/lib/no-eval';
import './src/crash-reports';
import 'expo-router/entry';
