// Jest compiles no CSS, so class names have no effect in these tests.
