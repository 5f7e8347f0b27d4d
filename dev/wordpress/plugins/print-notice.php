<?php
// Prints a notice before each response, as an outdated plugin does with display_errors on.
ini_set('display_errors', '1');
ini_set('html_errors', '1');
error_reporting(E_USER_WARNING);
add_action('init', fn() => trigger_error('options[] is deprecated', E_USER_WARNING));
