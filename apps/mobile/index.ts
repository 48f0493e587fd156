import './src/lib/no-eval';
import 'expo-router/entry';
