<?php
// Ends each automatic excerpt with a link, as many themes do.
add_filter('excerpt_more', fn() => ' <a class="more-link" href="' . get_permalink() . '">اقرأ <span>المزيد</span></a>');
