// Written by `npm run catalog`.
import trucker_6_front_tones from "./views/trucker_6_front_tones.webp";
import trucker_6_front_parts from "./views/trucker_6_front_parts.webp";
import trucker_6_front_small_tones from "./views/trucker_6_front_small_tones.webp";
import trucker_6_front_small_parts from "./views/trucker_6_front_small_parts.webp";
import trucker_6_front_shadow from "./views/trucker_6_front_shadow.webp";
import trucker_6_front_light from "./views/trucker_6_front_light.webp";
import trucker_6_angled_tones from "./views/trucker_6_angled_tones.webp";
import trucker_6_angled_parts from "./views/trucker_6_angled_parts.webp";
import trucker_6_angled_small_tones from "./views/trucker_6_angled_small_tones.webp";
import trucker_6_angled_small_parts from "./views/trucker_6_angled_small_parts.webp";
import trucker_6_angled_shadow from "./views/trucker_6_angled_shadow.webp";
import trucker_6_angled_light from "./views/trucker_6_angled_light.webp";
import trucker_6_side_tones from "./views/trucker_6_side_tones.webp";
import trucker_6_side_parts from "./views/trucker_6_side_parts.webp";
import trucker_6_side_small_tones from "./views/trucker_6_side_small_tones.webp";
import trucker_6_side_small_parts from "./views/trucker_6_side_small_parts.webp";
import trucker_6_side_shadow from "./views/trucker_6_side_shadow.webp";
import trucker_6_side_light from "./views/trucker_6_side_light.webp";
import trucker_6_back_tones from "./views/trucker_6_back_tones.webp";
import trucker_6_back_parts from "./views/trucker_6_back_parts.webp";
import trucker_6_back_small_tones from "./views/trucker_6_back_small_tones.webp";
import trucker_6_back_small_parts from "./views/trucker_6_back_small_parts.webp";
import trucker_6_back_shadow from "./views/trucker_6_back_shadow.webp";
import trucker_6_back_light from "./views/trucker_6_back_light.webp";
import trucker_6_top_tones from "./views/trucker_6_top_tones.webp";
import trucker_6_top_parts from "./views/trucker_6_top_parts.webp";
import trucker_6_top_small_tones from "./views/trucker_6_top_small_tones.webp";
import trucker_6_top_small_parts from "./views/trucker_6_top_small_parts.webp";
import trucker_6_top_shadow from "./views/trucker_6_top_shadow.webp";
import trucker_6_top_light from "./views/trucker_6_top_light.webp";
import trucker_5_front_tones from "./views/trucker_5_front_tones.webp";
import trucker_5_front_parts from "./views/trucker_5_front_parts.webp";
import trucker_5_front_small_tones from "./views/trucker_5_front_small_tones.webp";
import trucker_5_front_small_parts from "./views/trucker_5_front_small_parts.webp";
import trucker_5_front_shadow from "./views/trucker_5_front_shadow.webp";
import trucker_5_front_light from "./views/trucker_5_front_light.webp";
import trucker_5_angled_tones from "./views/trucker_5_angled_tones.webp";
import trucker_5_angled_parts from "./views/trucker_5_angled_parts.webp";
import trucker_5_angled_small_tones from "./views/trucker_5_angled_small_tones.webp";
import trucker_5_angled_small_parts from "./views/trucker_5_angled_small_parts.webp";
import trucker_5_angled_shadow from "./views/trucker_5_angled_shadow.webp";
import trucker_5_angled_light from "./views/trucker_5_angled_light.webp";
import trucker_5_side_tones from "./views/trucker_5_side_tones.webp";
import trucker_5_side_parts from "./views/trucker_5_side_parts.webp";
import trucker_5_side_small_tones from "./views/trucker_5_side_small_tones.webp";
import trucker_5_side_small_parts from "./views/trucker_5_side_small_parts.webp";
import trucker_5_side_shadow from "./views/trucker_5_side_shadow.webp";
import trucker_5_side_light from "./views/trucker_5_side_light.webp";
import trucker_5_back_tones from "./views/trucker_5_back_tones.webp";
import trucker_5_back_parts from "./views/trucker_5_back_parts.webp";
import trucker_5_back_small_tones from "./views/trucker_5_back_small_tones.webp";
import trucker_5_back_small_parts from "./views/trucker_5_back_small_parts.webp";
import trucker_5_back_shadow from "./views/trucker_5_back_shadow.webp";
import trucker_5_back_light from "./views/trucker_5_back_light.webp";
import trucker_5_top_tones from "./views/trucker_5_top_tones.webp";
import trucker_5_top_parts from "./views/trucker_5_top_parts.webp";
import trucker_5_top_small_tones from "./views/trucker_5_top_small_tones.webp";
import trucker_5_top_small_parts from "./views/trucker_5_top_small_parts.webp";
import trucker_5_top_shadow from "./views/trucker_5_top_shadow.webp";
import trucker_5_top_light from "./views/trucker_5_top_light.webp";
import trucker_rope_front_tones from "./views/trucker_rope_front_tones.webp";
import trucker_rope_front_parts from "./views/trucker_rope_front_parts.webp";
import trucker_rope_front_small_tones from "./views/trucker_rope_front_small_tones.webp";
import trucker_rope_front_small_parts from "./views/trucker_rope_front_small_parts.webp";
import trucker_rope_front_shadow from "./views/trucker_rope_front_shadow.webp";
import trucker_rope_front_light from "./views/trucker_rope_front_light.webp";
import trucker_rope_angled_tones from "./views/trucker_rope_angled_tones.webp";
import trucker_rope_angled_parts from "./views/trucker_rope_angled_parts.webp";
import trucker_rope_angled_small_tones from "./views/trucker_rope_angled_small_tones.webp";
import trucker_rope_angled_small_parts from "./views/trucker_rope_angled_small_parts.webp";
import trucker_rope_angled_shadow from "./views/trucker_rope_angled_shadow.webp";
import trucker_rope_angled_light from "./views/trucker_rope_angled_light.webp";
import trucker_rope_side_tones from "./views/trucker_rope_side_tones.webp";
import trucker_rope_side_parts from "./views/trucker_rope_side_parts.webp";
import trucker_rope_side_small_tones from "./views/trucker_rope_side_small_tones.webp";
import trucker_rope_side_small_parts from "./views/trucker_rope_side_small_parts.webp";
import trucker_rope_side_shadow from "./views/trucker_rope_side_shadow.webp";
import trucker_rope_side_light from "./views/trucker_rope_side_light.webp";
import trucker_rope_top_tones from "./views/trucker_rope_top_tones.webp";
import trucker_rope_top_parts from "./views/trucker_rope_top_parts.webp";
import trucker_rope_top_small_tones from "./views/trucker_rope_top_small_tones.webp";
import trucker_rope_top_small_parts from "./views/trucker_rope_top_small_parts.webp";
import trucker_rope_top_shadow from "./views/trucker_rope_top_shadow.webp";
import trucker_rope_top_light from "./views/trucker_rope_top_light.webp";
import trucker_foam_front_tones from "./views/trucker_foam_front_tones.webp";
import trucker_foam_front_parts from "./views/trucker_foam_front_parts.webp";
import trucker_foam_front_small_tones from "./views/trucker_foam_front_small_tones.webp";
import trucker_foam_front_small_parts from "./views/trucker_foam_front_small_parts.webp";
import trucker_foam_front_shadow from "./views/trucker_foam_front_shadow.webp";
import trucker_foam_front_light from "./views/trucker_foam_front_light.webp";
import trucker_foam_angled_tones from "./views/trucker_foam_angled_tones.webp";
import trucker_foam_angled_parts from "./views/trucker_foam_angled_parts.webp";
import trucker_foam_angled_small_tones from "./views/trucker_foam_angled_small_tones.webp";
import trucker_foam_angled_small_parts from "./views/trucker_foam_angled_small_parts.webp";
import trucker_foam_angled_shadow from "./views/trucker_foam_angled_shadow.webp";
import trucker_foam_angled_light from "./views/trucker_foam_angled_light.webp";
import trucker_foam_side_tones from "./views/trucker_foam_side_tones.webp";
import trucker_foam_side_parts from "./views/trucker_foam_side_parts.webp";
import trucker_foam_side_small_tones from "./views/trucker_foam_side_small_tones.webp";
import trucker_foam_side_small_parts from "./views/trucker_foam_side_small_parts.webp";
import trucker_foam_side_shadow from "./views/trucker_foam_side_shadow.webp";
import trucker_foam_side_light from "./views/trucker_foam_side_light.webp";
import trucker_foam_back_tones from "./views/trucker_foam_back_tones.webp";
import trucker_foam_back_parts from "./views/trucker_foam_back_parts.webp";
import trucker_foam_back_small_tones from "./views/trucker_foam_back_small_tones.webp";
import trucker_foam_back_small_parts from "./views/trucker_foam_back_small_parts.webp";
import trucker_foam_back_shadow from "./views/trucker_foam_back_shadow.webp";
import trucker_foam_back_light from "./views/trucker_foam_back_light.webp";
import trucker_foam_top_tones from "./views/trucker_foam_top_tones.webp";
import trucker_foam_top_parts from "./views/trucker_foam_top_parts.webp";
import trucker_foam_top_small_tones from "./views/trucker_foam_top_small_tones.webp";
import trucker_foam_top_small_parts from "./views/trucker_foam_top_small_parts.webp";
import trucker_foam_top_shadow from "./views/trucker_foam_top_shadow.webp";
import trucker_foam_top_light from "./views/trucker_foam_top_light.webp";
import trucker_foam_rope_front_tones from "./views/trucker_foam_rope_front_tones.webp";
import trucker_foam_rope_front_parts from "./views/trucker_foam_rope_front_parts.webp";
import trucker_foam_rope_front_small_tones from "./views/trucker_foam_rope_front_small_tones.webp";
import trucker_foam_rope_front_small_parts from "./views/trucker_foam_rope_front_small_parts.webp";
import trucker_foam_rope_front_shadow from "./views/trucker_foam_rope_front_shadow.webp";
import trucker_foam_rope_front_light from "./views/trucker_foam_rope_front_light.webp";
import trucker_foam_rope_angled_tones from "./views/trucker_foam_rope_angled_tones.webp";
import trucker_foam_rope_angled_parts from "./views/trucker_foam_rope_angled_parts.webp";
import trucker_foam_rope_angled_small_tones from "./views/trucker_foam_rope_angled_small_tones.webp";
import trucker_foam_rope_angled_small_parts from "./views/trucker_foam_rope_angled_small_parts.webp";
import trucker_foam_rope_angled_shadow from "./views/trucker_foam_rope_angled_shadow.webp";
import trucker_foam_rope_angled_light from "./views/trucker_foam_rope_angled_light.webp";
import trucker_foam_rope_side_tones from "./views/trucker_foam_rope_side_tones.webp";
import trucker_foam_rope_side_parts from "./views/trucker_foam_rope_side_parts.webp";
import trucker_foam_rope_side_small_tones from "./views/trucker_foam_rope_side_small_tones.webp";
import trucker_foam_rope_side_small_parts from "./views/trucker_foam_rope_side_small_parts.webp";
import trucker_foam_rope_side_shadow from "./views/trucker_foam_rope_side_shadow.webp";
import trucker_foam_rope_side_light from "./views/trucker_foam_rope_side_light.webp";
import trucker_foam_rope_top_tones from "./views/trucker_foam_rope_top_tones.webp";
import trucker_foam_rope_top_parts from "./views/trucker_foam_rope_top_parts.webp";
import trucker_foam_rope_top_small_tones from "./views/trucker_foam_rope_top_small_tones.webp";
import trucker_foam_rope_top_small_parts from "./views/trucker_foam_rope_top_small_parts.webp";
import trucker_foam_rope_top_shadow from "./views/trucker_foam_rope_top_shadow.webp";
import trucker_foam_rope_top_light from "./views/trucker_foam_rope_top_light.webp";
import trucker_flat_front_tones from "./views/trucker_flat_front_tones.webp";
import trucker_flat_front_parts from "./views/trucker_flat_front_parts.webp";
import trucker_flat_front_small_tones from "./views/trucker_flat_front_small_tones.webp";
import trucker_flat_front_small_parts from "./views/trucker_flat_front_small_parts.webp";
import trucker_flat_front_shadow from "./views/trucker_flat_front_shadow.webp";
import trucker_flat_front_light from "./views/trucker_flat_front_light.webp";
import trucker_flat_angled_tones from "./views/trucker_flat_angled_tones.webp";
import trucker_flat_angled_parts from "./views/trucker_flat_angled_parts.webp";
import trucker_flat_angled_small_tones from "./views/trucker_flat_angled_small_tones.webp";
import trucker_flat_angled_small_parts from "./views/trucker_flat_angled_small_parts.webp";
import trucker_flat_angled_shadow from "./views/trucker_flat_angled_shadow.webp";
import trucker_flat_angled_light from "./views/trucker_flat_angled_light.webp";
import trucker_flat_side_tones from "./views/trucker_flat_side_tones.webp";
import trucker_flat_side_parts from "./views/trucker_flat_side_parts.webp";
import trucker_flat_side_small_tones from "./views/trucker_flat_side_small_tones.webp";
import trucker_flat_side_small_parts from "./views/trucker_flat_side_small_parts.webp";
import trucker_flat_side_shadow from "./views/trucker_flat_side_shadow.webp";
import trucker_flat_side_light from "./views/trucker_flat_side_light.webp";
import trucker_flat_back_tones from "./views/trucker_flat_back_tones.webp";
import trucker_flat_back_parts from "./views/trucker_flat_back_parts.webp";
import trucker_flat_back_small_tones from "./views/trucker_flat_back_small_tones.webp";
import trucker_flat_back_small_parts from "./views/trucker_flat_back_small_parts.webp";
import trucker_flat_back_shadow from "./views/trucker_flat_back_shadow.webp";
import trucker_flat_back_light from "./views/trucker_flat_back_light.webp";
import trucker_flat_top_tones from "./views/trucker_flat_top_tones.webp";
import trucker_flat_top_parts from "./views/trucker_flat_top_parts.webp";
import trucker_flat_top_small_tones from "./views/trucker_flat_top_small_tones.webp";
import trucker_flat_top_small_parts from "./views/trucker_flat_top_small_parts.webp";
import trucker_flat_top_shadow from "./views/trucker_flat_top_shadow.webp";
import trucker_flat_top_light from "./views/trucker_flat_top_light.webp";
import trucker_5_flat_front_tones from "./views/trucker_5_flat_front_tones.webp";
import trucker_5_flat_front_parts from "./views/trucker_5_flat_front_parts.webp";
import trucker_5_flat_front_small_tones from "./views/trucker_5_flat_front_small_tones.webp";
import trucker_5_flat_front_small_parts from "./views/trucker_5_flat_front_small_parts.webp";
import trucker_5_flat_front_shadow from "./views/trucker_5_flat_front_shadow.webp";
import trucker_5_flat_front_light from "./views/trucker_5_flat_front_light.webp";
import trucker_5_flat_angled_tones from "./views/trucker_5_flat_angled_tones.webp";
import trucker_5_flat_angled_parts from "./views/trucker_5_flat_angled_parts.webp";
import trucker_5_flat_angled_small_tones from "./views/trucker_5_flat_angled_small_tones.webp";
import trucker_5_flat_angled_small_parts from "./views/trucker_5_flat_angled_small_parts.webp";
import trucker_5_flat_angled_shadow from "./views/trucker_5_flat_angled_shadow.webp";
import trucker_5_flat_angled_light from "./views/trucker_5_flat_angled_light.webp";
import trucker_5_flat_side_tones from "./views/trucker_5_flat_side_tones.webp";
import trucker_5_flat_side_parts from "./views/trucker_5_flat_side_parts.webp";
import trucker_5_flat_side_small_tones from "./views/trucker_5_flat_side_small_tones.webp";
import trucker_5_flat_side_small_parts from "./views/trucker_5_flat_side_small_parts.webp";
import trucker_5_flat_side_shadow from "./views/trucker_5_flat_side_shadow.webp";
import trucker_5_flat_side_light from "./views/trucker_5_flat_side_light.webp";
import trucker_5_flat_top_tones from "./views/trucker_5_flat_top_tones.webp";
import trucker_5_flat_top_parts from "./views/trucker_5_flat_top_parts.webp";
import trucker_5_flat_top_small_tones from "./views/trucker_5_flat_top_small_tones.webp";
import trucker_5_flat_top_small_parts from "./views/trucker_5_flat_top_small_parts.webp";
import trucker_5_flat_top_shadow from "./views/trucker_5_flat_top_shadow.webp";
import trucker_5_flat_top_light from "./views/trucker_5_flat_top_light.webp";
import trucker_soft_front_tones from "./views/trucker_soft_front_tones.webp";
import trucker_soft_front_parts from "./views/trucker_soft_front_parts.webp";
import trucker_soft_front_small_tones from "./views/trucker_soft_front_small_tones.webp";
import trucker_soft_front_small_parts from "./views/trucker_soft_front_small_parts.webp";
import trucker_soft_front_shadow from "./views/trucker_soft_front_shadow.webp";
import trucker_soft_front_light from "./views/trucker_soft_front_light.webp";
import trucker_soft_angled_tones from "./views/trucker_soft_angled_tones.webp";
import trucker_soft_angled_parts from "./views/trucker_soft_angled_parts.webp";
import trucker_soft_angled_small_tones from "./views/trucker_soft_angled_small_tones.webp";
import trucker_soft_angled_small_parts from "./views/trucker_soft_angled_small_parts.webp";
import trucker_soft_angled_shadow from "./views/trucker_soft_angled_shadow.webp";
import trucker_soft_angled_light from "./views/trucker_soft_angled_light.webp";
import trucker_soft_side_tones from "./views/trucker_soft_side_tones.webp";
import trucker_soft_side_parts from "./views/trucker_soft_side_parts.webp";
import trucker_soft_side_small_tones from "./views/trucker_soft_side_small_tones.webp";
import trucker_soft_side_small_parts from "./views/trucker_soft_side_small_parts.webp";
import trucker_soft_side_shadow from "./views/trucker_soft_side_shadow.webp";
import trucker_soft_side_light from "./views/trucker_soft_side_light.webp";
import trucker_soft_back_tones from "./views/trucker_soft_back_tones.webp";
import trucker_soft_back_parts from "./views/trucker_soft_back_parts.webp";
import trucker_soft_back_small_tones from "./views/trucker_soft_back_small_tones.webp";
import trucker_soft_back_small_parts from "./views/trucker_soft_back_small_parts.webp";
import trucker_soft_back_shadow from "./views/trucker_soft_back_shadow.webp";
import trucker_soft_back_light from "./views/trucker_soft_back_light.webp";
import trucker_soft_top_tones from "./views/trucker_soft_top_tones.webp";
import trucker_soft_top_parts from "./views/trucker_soft_top_parts.webp";
import trucker_soft_top_small_tones from "./views/trucker_soft_top_small_tones.webp";
import trucker_soft_top_small_parts from "./views/trucker_soft_top_small_parts.webp";
import trucker_soft_top_shadow from "./views/trucker_soft_top_shadow.webp";
import trucker_soft_top_light from "./views/trucker_soft_top_light.webp";
import seven_panel_front_tones from "./views/seven_panel_front_tones.webp";
import seven_panel_front_parts from "./views/seven_panel_front_parts.webp";
import seven_panel_front_small_tones from "./views/seven_panel_front_small_tones.webp";
import seven_panel_front_small_parts from "./views/seven_panel_front_small_parts.webp";
import seven_panel_front_shadow from "./views/seven_panel_front_shadow.webp";
import seven_panel_front_light from "./views/seven_panel_front_light.webp";
import seven_panel_angled_tones from "./views/seven_panel_angled_tones.webp";
import seven_panel_angled_parts from "./views/seven_panel_angled_parts.webp";
import seven_panel_angled_small_tones from "./views/seven_panel_angled_small_tones.webp";
import seven_panel_angled_small_parts from "./views/seven_panel_angled_small_parts.webp";
import seven_panel_angled_shadow from "./views/seven_panel_angled_shadow.webp";
import seven_panel_angled_light from "./views/seven_panel_angled_light.webp";
import seven_panel_side_tones from "./views/seven_panel_side_tones.webp";
import seven_panel_side_parts from "./views/seven_panel_side_parts.webp";
import seven_panel_side_small_tones from "./views/seven_panel_side_small_tones.webp";
import seven_panel_side_small_parts from "./views/seven_panel_side_small_parts.webp";
import seven_panel_side_shadow from "./views/seven_panel_side_shadow.webp";
import seven_panel_side_light from "./views/seven_panel_side_light.webp";
import seven_panel_top_tones from "./views/seven_panel_top_tones.webp";
import seven_panel_top_parts from "./views/seven_panel_top_parts.webp";
import seven_panel_top_small_tones from "./views/seven_panel_top_small_tones.webp";
import seven_panel_top_small_parts from "./views/seven_panel_top_small_parts.webp";
import seven_panel_top_shadow from "./views/seven_panel_top_shadow.webp";
import seven_panel_top_light from "./views/seven_panel_top_light.webp";
import snapback_flat_front_tones from "./views/snapback_flat_front_tones.webp";
import snapback_flat_front_parts from "./views/snapback_flat_front_parts.webp";
import snapback_flat_front_small_tones from "./views/snapback_flat_front_small_tones.webp";
import snapback_flat_front_small_parts from "./views/snapback_flat_front_small_parts.webp";
import snapback_flat_front_shadow from "./views/snapback_flat_front_shadow.webp";
import snapback_flat_front_light from "./views/snapback_flat_front_light.webp";
import snapback_flat_angled_tones from "./views/snapback_flat_angled_tones.webp";
import snapback_flat_angled_parts from "./views/snapback_flat_angled_parts.webp";
import snapback_flat_angled_small_tones from "./views/snapback_flat_angled_small_tones.webp";
import snapback_flat_angled_small_parts from "./views/snapback_flat_angled_small_parts.webp";
import snapback_flat_angled_shadow from "./views/snapback_flat_angled_shadow.webp";
import snapback_flat_angled_light from "./views/snapback_flat_angled_light.webp";
import snapback_flat_side_tones from "./views/snapback_flat_side_tones.webp";
import snapback_flat_side_parts from "./views/snapback_flat_side_parts.webp";
import snapback_flat_side_small_tones from "./views/snapback_flat_side_small_tones.webp";
import snapback_flat_side_small_parts from "./views/snapback_flat_side_small_parts.webp";
import snapback_flat_side_shadow from "./views/snapback_flat_side_shadow.webp";
import snapback_flat_side_light from "./views/snapback_flat_side_light.webp";
import snapback_flat_back_tones from "./views/snapback_flat_back_tones.webp";
import snapback_flat_back_parts from "./views/snapback_flat_back_parts.webp";
import snapback_flat_back_small_tones from "./views/snapback_flat_back_small_tones.webp";
import snapback_flat_back_small_parts from "./views/snapback_flat_back_small_parts.webp";
import snapback_flat_back_shadow from "./views/snapback_flat_back_shadow.webp";
import snapback_flat_back_light from "./views/snapback_flat_back_light.webp";
import snapback_flat_top_tones from "./views/snapback_flat_top_tones.webp";
import snapback_flat_top_parts from "./views/snapback_flat_top_parts.webp";
import snapback_flat_top_small_tones from "./views/snapback_flat_top_small_tones.webp";
import snapback_flat_top_small_parts from "./views/snapback_flat_top_small_parts.webp";
import snapback_flat_top_shadow from "./views/snapback_flat_top_shadow.webp";
import snapback_flat_top_light from "./views/snapback_flat_top_light.webp";
import five_panel_flat_front_tones from "./views/five_panel_flat_front_tones.webp";
import five_panel_flat_front_parts from "./views/five_panel_flat_front_parts.webp";
import five_panel_flat_front_small_tones from "./views/five_panel_flat_front_small_tones.webp";
import five_panel_flat_front_small_parts from "./views/five_panel_flat_front_small_parts.webp";
import five_panel_flat_front_shadow from "./views/five_panel_flat_front_shadow.webp";
import five_panel_flat_front_light from "./views/five_panel_flat_front_light.webp";
import five_panel_flat_angled_tones from "./views/five_panel_flat_angled_tones.webp";
import five_panel_flat_angled_parts from "./views/five_panel_flat_angled_parts.webp";
import five_panel_flat_angled_small_tones from "./views/five_panel_flat_angled_small_tones.webp";
import five_panel_flat_angled_small_parts from "./views/five_panel_flat_angled_small_parts.webp";
import five_panel_flat_angled_shadow from "./views/five_panel_flat_angled_shadow.webp";
import five_panel_flat_angled_light from "./views/five_panel_flat_angled_light.webp";
import five_panel_flat_side_tones from "./views/five_panel_flat_side_tones.webp";
import five_panel_flat_side_parts from "./views/five_panel_flat_side_parts.webp";
import five_panel_flat_side_small_tones from "./views/five_panel_flat_side_small_tones.webp";
import five_panel_flat_side_small_parts from "./views/five_panel_flat_side_small_parts.webp";
import five_panel_flat_side_shadow from "./views/five_panel_flat_side_shadow.webp";
import five_panel_flat_side_light from "./views/five_panel_flat_side_light.webp";
import five_panel_flat_top_tones from "./views/five_panel_flat_top_tones.webp";
import five_panel_flat_top_parts from "./views/five_panel_flat_top_parts.webp";
import five_panel_flat_top_small_tones from "./views/five_panel_flat_top_small_tones.webp";
import five_panel_flat_top_small_parts from "./views/five_panel_flat_top_small_parts.webp";
import five_panel_flat_top_shadow from "./views/five_panel_flat_top_shadow.webp";
import five_panel_flat_top_light from "./views/five_panel_flat_top_light.webp";
import structured_front_tones from "./views/structured_front_tones.webp";
import structured_front_parts from "./views/structured_front_parts.webp";
import structured_front_small_tones from "./views/structured_front_small_tones.webp";
import structured_front_small_parts from "./views/structured_front_small_parts.webp";
import structured_front_shadow from "./views/structured_front_shadow.webp";
import structured_front_light from "./views/structured_front_light.webp";
import structured_angled_tones from "./views/structured_angled_tones.webp";
import structured_angled_parts from "./views/structured_angled_parts.webp";
import structured_angled_small_tones from "./views/structured_angled_small_tones.webp";
import structured_angled_small_parts from "./views/structured_angled_small_parts.webp";
import structured_angled_shadow from "./views/structured_angled_shadow.webp";
import structured_angled_light from "./views/structured_angled_light.webp";
import structured_side_tones from "./views/structured_side_tones.webp";
import structured_side_parts from "./views/structured_side_parts.webp";
import structured_side_small_tones from "./views/structured_side_small_tones.webp";
import structured_side_small_parts from "./views/structured_side_small_parts.webp";
import structured_side_shadow from "./views/structured_side_shadow.webp";
import structured_side_light from "./views/structured_side_light.webp";
import structured_back_tones from "./views/structured_back_tones.webp";
import structured_back_parts from "./views/structured_back_parts.webp";
import structured_back_small_tones from "./views/structured_back_small_tones.webp";
import structured_back_small_parts from "./views/structured_back_small_parts.webp";
import structured_back_shadow from "./views/structured_back_shadow.webp";
import structured_back_light from "./views/structured_back_light.webp";
import structured_top_tones from "./views/structured_top_tones.webp";
import structured_top_parts from "./views/structured_top_parts.webp";
import structured_top_small_tones from "./views/structured_top_small_tones.webp";
import structured_top_small_parts from "./views/structured_top_small_parts.webp";
import structured_top_shadow from "./views/structured_top_shadow.webp";
import structured_top_light from "./views/structured_top_light.webp";
import structured_strap_back_tones from "./views/structured_strap_back_tones.webp";
import structured_strap_back_parts from "./views/structured_strap_back_parts.webp";
import structured_strap_back_small_tones from "./views/structured_strap_back_small_tones.webp";
import structured_strap_back_small_parts from "./views/structured_strap_back_small_parts.webp";
import structured_strap_back_shadow from "./views/structured_strap_back_shadow.webp";
import structured_strap_back_light from "./views/structured_strap_back_light.webp";
import five_panel_front_tones from "./views/five_panel_front_tones.webp";
import five_panel_front_parts from "./views/five_panel_front_parts.webp";
import five_panel_front_small_tones from "./views/five_panel_front_small_tones.webp";
import five_panel_front_small_parts from "./views/five_panel_front_small_parts.webp";
import five_panel_front_shadow from "./views/five_panel_front_shadow.webp";
import five_panel_front_light from "./views/five_panel_front_light.webp";
import five_panel_angled_tones from "./views/five_panel_angled_tones.webp";
import five_panel_angled_parts from "./views/five_panel_angled_parts.webp";
import five_panel_angled_small_tones from "./views/five_panel_angled_small_tones.webp";
import five_panel_angled_small_parts from "./views/five_panel_angled_small_parts.webp";
import five_panel_angled_shadow from "./views/five_panel_angled_shadow.webp";
import five_panel_angled_light from "./views/five_panel_angled_light.webp";
import five_panel_side_tones from "./views/five_panel_side_tones.webp";
import five_panel_side_parts from "./views/five_panel_side_parts.webp";
import five_panel_side_small_tones from "./views/five_panel_side_small_tones.webp";
import five_panel_side_small_parts from "./views/five_panel_side_small_parts.webp";
import five_panel_side_shadow from "./views/five_panel_side_shadow.webp";
import five_panel_side_light from "./views/five_panel_side_light.webp";
import five_panel_back_tones from "./views/five_panel_back_tones.webp";
import five_panel_back_parts from "./views/five_panel_back_parts.webp";
import five_panel_back_small_tones from "./views/five_panel_back_small_tones.webp";
import five_panel_back_small_parts from "./views/five_panel_back_small_parts.webp";
import five_panel_back_shadow from "./views/five_panel_back_shadow.webp";
import five_panel_back_light from "./views/five_panel_back_light.webp";
import five_panel_top_tones from "./views/five_panel_top_tones.webp";
import five_panel_top_parts from "./views/five_panel_top_parts.webp";
import five_panel_top_small_tones from "./views/five_panel_top_small_tones.webp";
import five_panel_top_small_parts from "./views/five_panel_top_small_parts.webp";
import five_panel_top_shadow from "./views/five_panel_top_shadow.webp";
import five_panel_top_light from "./views/five_panel_top_light.webp";
import rope_front_tones from "./views/rope_front_tones.webp";
import rope_front_parts from "./views/rope_front_parts.webp";
import rope_front_small_tones from "./views/rope_front_small_tones.webp";
import rope_front_small_parts from "./views/rope_front_small_parts.webp";
import rope_front_shadow from "./views/rope_front_shadow.webp";
import rope_front_light from "./views/rope_front_light.webp";
import rope_angled_tones from "./views/rope_angled_tones.webp";
import rope_angled_parts from "./views/rope_angled_parts.webp";
import rope_angled_small_tones from "./views/rope_angled_small_tones.webp";
import rope_angled_small_parts from "./views/rope_angled_small_parts.webp";
import rope_angled_shadow from "./views/rope_angled_shadow.webp";
import rope_angled_light from "./views/rope_angled_light.webp";
import rope_side_tones from "./views/rope_side_tones.webp";
import rope_side_parts from "./views/rope_side_parts.webp";
import rope_side_small_tones from "./views/rope_side_small_tones.webp";
import rope_side_small_parts from "./views/rope_side_small_parts.webp";
import rope_side_shadow from "./views/rope_side_shadow.webp";
import rope_side_light from "./views/rope_side_light.webp";
import rope_top_tones from "./views/rope_top_tones.webp";
import rope_top_parts from "./views/rope_top_parts.webp";
import rope_top_small_tones from "./views/rope_top_small_tones.webp";
import rope_top_small_parts from "./views/rope_top_small_parts.webp";
import rope_top_shadow from "./views/rope_top_shadow.webp";
import rope_top_light from "./views/rope_top_light.webp";
import dad_front_tones from "./views/dad_front_tones.webp";
import dad_front_parts from "./views/dad_front_parts.webp";
import dad_front_small_tones from "./views/dad_front_small_tones.webp";
import dad_front_small_parts from "./views/dad_front_small_parts.webp";
import dad_front_shadow from "./views/dad_front_shadow.webp";
import dad_front_light from "./views/dad_front_light.webp";
import dad_angled_tones from "./views/dad_angled_tones.webp";
import dad_angled_parts from "./views/dad_angled_parts.webp";
import dad_angled_small_tones from "./views/dad_angled_small_tones.webp";
import dad_angled_small_parts from "./views/dad_angled_small_parts.webp";
import dad_angled_shadow from "./views/dad_angled_shadow.webp";
import dad_angled_light from "./views/dad_angled_light.webp";
import dad_side_tones from "./views/dad_side_tones.webp";
import dad_side_parts from "./views/dad_side_parts.webp";
import dad_side_small_tones from "./views/dad_side_small_tones.webp";
import dad_side_small_parts from "./views/dad_side_small_parts.webp";
import dad_side_shadow from "./views/dad_side_shadow.webp";
import dad_side_light from "./views/dad_side_light.webp";
import dad_back_tones from "./views/dad_back_tones.webp";
import dad_back_parts from "./views/dad_back_parts.webp";
import dad_back_small_tones from "./views/dad_back_small_tones.webp";
import dad_back_small_parts from "./views/dad_back_small_parts.webp";
import dad_back_shadow from "./views/dad_back_shadow.webp";
import dad_back_light from "./views/dad_back_light.webp";
import dad_top_tones from "./views/dad_top_tones.webp";
import dad_top_parts from "./views/dad_top_parts.webp";
import dad_top_small_tones from "./views/dad_top_small_tones.webp";
import dad_top_small_parts from "./views/dad_top_small_parts.webp";
import dad_top_shadow from "./views/dad_top_shadow.webp";
import dad_top_light from "./views/dad_top_light.webp";
import dad_strap_back_tones from "./views/dad_strap_back_tones.webp";
import dad_strap_back_parts from "./views/dad_strap_back_parts.webp";
import dad_strap_back_small_tones from "./views/dad_strap_back_small_tones.webp";
import dad_strap_back_small_parts from "./views/dad_strap_back_small_parts.webp";
import dad_strap_back_shadow from "./views/dad_strap_back_shadow.webp";
import dad_strap_back_light from "./views/dad_strap_back_light.webp";
import fitted_curved_front_tones from "./views/fitted_curved_front_tones.webp";
import fitted_curved_front_parts from "./views/fitted_curved_front_parts.webp";
import fitted_curved_front_small_tones from "./views/fitted_curved_front_small_tones.webp";
import fitted_curved_front_small_parts from "./views/fitted_curved_front_small_parts.webp";
import fitted_curved_front_shadow from "./views/fitted_curved_front_shadow.webp";
import fitted_curved_front_light from "./views/fitted_curved_front_light.webp";
import fitted_curved_angled_tones from "./views/fitted_curved_angled_tones.webp";
import fitted_curved_angled_parts from "./views/fitted_curved_angled_parts.webp";
import fitted_curved_angled_small_tones from "./views/fitted_curved_angled_small_tones.webp";
import fitted_curved_angled_small_parts from "./views/fitted_curved_angled_small_parts.webp";
import fitted_curved_angled_shadow from "./views/fitted_curved_angled_shadow.webp";
import fitted_curved_angled_light from "./views/fitted_curved_angled_light.webp";
import fitted_curved_side_tones from "./views/fitted_curved_side_tones.webp";
import fitted_curved_side_parts from "./views/fitted_curved_side_parts.webp";
import fitted_curved_side_small_tones from "./views/fitted_curved_side_small_tones.webp";
import fitted_curved_side_small_parts from "./views/fitted_curved_side_small_parts.webp";
import fitted_curved_side_shadow from "./views/fitted_curved_side_shadow.webp";
import fitted_curved_side_light from "./views/fitted_curved_side_light.webp";
import fitted_curved_back_tones from "./views/fitted_curved_back_tones.webp";
import fitted_curved_back_parts from "./views/fitted_curved_back_parts.webp";
import fitted_curved_back_small_tones from "./views/fitted_curved_back_small_tones.webp";
import fitted_curved_back_small_parts from "./views/fitted_curved_back_small_parts.webp";
import fitted_curved_back_shadow from "./views/fitted_curved_back_shadow.webp";
import fitted_curved_back_light from "./views/fitted_curved_back_light.webp";
import fitted_curved_top_tones from "./views/fitted_curved_top_tones.webp";
import fitted_curved_top_parts from "./views/fitted_curved_top_parts.webp";
import fitted_curved_top_small_tones from "./views/fitted_curved_top_small_tones.webp";
import fitted_curved_top_small_parts from "./views/fitted_curved_top_small_parts.webp";
import fitted_curved_top_shadow from "./views/fitted_curved_top_shadow.webp";
import fitted_curved_top_light from "./views/fitted_curved_top_light.webp";
import fitted_flat_side_tones from "./views/fitted_flat_side_tones.webp";
import fitted_flat_side_parts from "./views/fitted_flat_side_parts.webp";
import fitted_flat_side_small_tones from "./views/fitted_flat_side_small_tones.webp";
import fitted_flat_side_small_parts from "./views/fitted_flat_side_small_parts.webp";
import fitted_flat_side_shadow from "./views/fitted_flat_side_shadow.webp";
import fitted_flat_side_light from "./views/fitted_flat_side_light.webp";
import fitted_flat_back_tones from "./views/fitted_flat_back_tones.webp";
import fitted_flat_back_parts from "./views/fitted_flat_back_parts.webp";
import fitted_flat_back_small_tones from "./views/fitted_flat_back_small_tones.webp";
import fitted_flat_back_small_parts from "./views/fitted_flat_back_small_parts.webp";
import fitted_flat_back_shadow from "./views/fitted_flat_back_shadow.webp";
import fitted_flat_back_light from "./views/fitted_flat_back_light.webp";
import fitted_mesh_angled_tones from "./views/fitted_mesh_angled_tones.webp";
import fitted_mesh_angled_parts from "./views/fitted_mesh_angled_parts.webp";
import fitted_mesh_angled_small_tones from "./views/fitted_mesh_angled_small_tones.webp";
import fitted_mesh_angled_small_parts from "./views/fitted_mesh_angled_small_parts.webp";
import fitted_mesh_angled_shadow from "./views/fitted_mesh_angled_shadow.webp";
import fitted_mesh_angled_light from "./views/fitted_mesh_angled_light.webp";
import fitted_mesh_side_tones from "./views/fitted_mesh_side_tones.webp";
import fitted_mesh_side_parts from "./views/fitted_mesh_side_parts.webp";
import fitted_mesh_side_small_tones from "./views/fitted_mesh_side_small_tones.webp";
import fitted_mesh_side_small_parts from "./views/fitted_mesh_side_small_parts.webp";
import fitted_mesh_side_shadow from "./views/fitted_mesh_side_shadow.webp";
import fitted_mesh_side_light from "./views/fitted_mesh_side_light.webp";
import fitted_mesh_back_tones from "./views/fitted_mesh_back_tones.webp";
import fitted_mesh_back_parts from "./views/fitted_mesh_back_parts.webp";
import fitted_mesh_back_small_tones from "./views/fitted_mesh_back_small_tones.webp";
import fitted_mesh_back_small_parts from "./views/fitted_mesh_back_small_parts.webp";
import fitted_mesh_back_shadow from "./views/fitted_mesh_back_shadow.webp";
import fitted_mesh_back_light from "./views/fitted_mesh_back_light.webp";
import camper_front_tones from "./views/camper_front_tones.webp";
import camper_front_parts from "./views/camper_front_parts.webp";
import camper_front_small_tones from "./views/camper_front_small_tones.webp";
import camper_front_small_parts from "./views/camper_front_small_parts.webp";
import camper_front_shadow from "./views/camper_front_shadow.webp";
import camper_front_light from "./views/camper_front_light.webp";
import camper_angled_tones from "./views/camper_angled_tones.webp";
import camper_angled_parts from "./views/camper_angled_parts.webp";
import camper_angled_small_tones from "./views/camper_angled_small_tones.webp";
import camper_angled_small_parts from "./views/camper_angled_small_parts.webp";
import camper_angled_shadow from "./views/camper_angled_shadow.webp";
import camper_angled_light from "./views/camper_angled_light.webp";
import camper_side_tones from "./views/camper_side_tones.webp";
import camper_side_parts from "./views/camper_side_parts.webp";
import camper_side_small_tones from "./views/camper_side_small_tones.webp";
import camper_side_small_parts from "./views/camper_side_small_parts.webp";
import camper_side_shadow from "./views/camper_side_shadow.webp";
import camper_side_light from "./views/camper_side_light.webp";
import camper_back_tones from "./views/camper_back_tones.webp";
import camper_back_parts from "./views/camper_back_parts.webp";
import camper_back_small_tones from "./views/camper_back_small_tones.webp";
import camper_back_small_parts from "./views/camper_back_small_parts.webp";
import camper_back_shadow from "./views/camper_back_shadow.webp";
import camper_back_light from "./views/camper_back_light.webp";
import camper_top_tones from "./views/camper_top_tones.webp";
import camper_top_parts from "./views/camper_top_parts.webp";
import camper_top_small_tones from "./views/camper_top_small_tones.webp";
import camper_top_small_parts from "./views/camper_top_small_parts.webp";
import camper_top_shadow from "./views/camper_top_shadow.webp";
import camper_top_light from "./views/camper_top_light.webp";
import visor_front_tones from "./views/visor_front_tones.webp";
import visor_front_parts from "./views/visor_front_parts.webp";
import visor_front_small_tones from "./views/visor_front_small_tones.webp";
import visor_front_small_parts from "./views/visor_front_small_parts.webp";
import visor_front_shadow from "./views/visor_front_shadow.webp";
import visor_front_light from "./views/visor_front_light.webp";
import visor_angled_tones from "./views/visor_angled_tones.webp";
import visor_angled_parts from "./views/visor_angled_parts.webp";
import visor_angled_small_tones from "./views/visor_angled_small_tones.webp";
import visor_angled_small_parts from "./views/visor_angled_small_parts.webp";
import visor_angled_shadow from "./views/visor_angled_shadow.webp";
import visor_angled_light from "./views/visor_angled_light.webp";
import visor_side_tones from "./views/visor_side_tones.webp";
import visor_side_parts from "./views/visor_side_parts.webp";
import visor_side_small_tones from "./views/visor_side_small_tones.webp";
import visor_side_small_parts from "./views/visor_side_small_parts.webp";
import visor_side_shadow from "./views/visor_side_shadow.webp";
import visor_side_light from "./views/visor_side_light.webp";
import visor_back_tones from "./views/visor_back_tones.webp";
import visor_back_parts from "./views/visor_back_parts.webp";
import visor_back_small_tones from "./views/visor_back_small_tones.webp";
import visor_back_small_parts from "./views/visor_back_small_parts.webp";
import visor_back_shadow from "./views/visor_back_shadow.webp";
import visor_back_light from "./views/visor_back_light.webp";
import visor_top_tones from "./views/visor_top_tones.webp";
import visor_top_parts from "./views/visor_top_parts.webp";
import visor_top_small_tones from "./views/visor_top_small_tones.webp";
import visor_top_small_parts from "./views/visor_top_small_parts.webp";
import visor_top_shadow from "./views/visor_top_shadow.webp";
import visor_top_light from "./views/visor_top_light.webp";
import bucket_front_tones from "./views/bucket_front_tones.webp";
import bucket_front_parts from "./views/bucket_front_parts.webp";
import bucket_front_small_tones from "./views/bucket_front_small_tones.webp";
import bucket_front_small_parts from "./views/bucket_front_small_parts.webp";
import bucket_front_shadow from "./views/bucket_front_shadow.webp";
import bucket_front_light from "./views/bucket_front_light.webp";
import bucket_angled_tones from "./views/bucket_angled_tones.webp";
import bucket_angled_parts from "./views/bucket_angled_parts.webp";
import bucket_angled_small_tones from "./views/bucket_angled_small_tones.webp";
import bucket_angled_small_parts from "./views/bucket_angled_small_parts.webp";
import bucket_angled_shadow from "./views/bucket_angled_shadow.webp";
import bucket_angled_light from "./views/bucket_angled_light.webp";
import bucket_side_tones from "./views/bucket_side_tones.webp";
import bucket_side_parts from "./views/bucket_side_parts.webp";
import bucket_side_small_tones from "./views/bucket_side_small_tones.webp";
import bucket_side_small_parts from "./views/bucket_side_small_parts.webp";
import bucket_side_shadow from "./views/bucket_side_shadow.webp";
import bucket_side_light from "./views/bucket_side_light.webp";
import bucket_top_tones from "./views/bucket_top_tones.webp";
import bucket_top_parts from "./views/bucket_top_parts.webp";
import bucket_top_small_tones from "./views/bucket_top_small_tones.webp";
import bucket_top_small_parts from "./views/bucket_top_small_parts.webp";
import bucket_top_shadow from "./views/bucket_top_shadow.webp";
import bucket_top_light from "./views/bucket_top_light.webp";
import beanie_cuffed_front_tones from "./views/beanie_cuffed_front_tones.webp";
import beanie_cuffed_front_parts from "./views/beanie_cuffed_front_parts.webp";
import beanie_cuffed_front_small_tones from "./views/beanie_cuffed_front_small_tones.webp";
import beanie_cuffed_front_small_parts from "./views/beanie_cuffed_front_small_parts.webp";
import beanie_cuffed_front_shadow from "./views/beanie_cuffed_front_shadow.webp";
import beanie_cuffed_front_light from "./views/beanie_cuffed_front_light.webp";
import beanie_cuffed_angled_tones from "./views/beanie_cuffed_angled_tones.webp";
import beanie_cuffed_angled_parts from "./views/beanie_cuffed_angled_parts.webp";
import beanie_cuffed_angled_small_tones from "./views/beanie_cuffed_angled_small_tones.webp";
import beanie_cuffed_angled_small_parts from "./views/beanie_cuffed_angled_small_parts.webp";
import beanie_cuffed_angled_shadow from "./views/beanie_cuffed_angled_shadow.webp";
import beanie_cuffed_angled_light from "./views/beanie_cuffed_angled_light.webp";
import beanie_cuffed_back_tones from "./views/beanie_cuffed_back_tones.webp";
import beanie_cuffed_back_parts from "./views/beanie_cuffed_back_parts.webp";
import beanie_cuffed_back_small_tones from "./views/beanie_cuffed_back_small_tones.webp";
import beanie_cuffed_back_small_parts from "./views/beanie_cuffed_back_small_parts.webp";
import beanie_cuffed_back_shadow from "./views/beanie_cuffed_back_shadow.webp";
import beanie_cuffed_back_light from "./views/beanie_cuffed_back_light.webp";
import beanie_pom_front_tones from "./views/beanie_pom_front_tones.webp";
import beanie_pom_front_parts from "./views/beanie_pom_front_parts.webp";
import beanie_pom_front_small_tones from "./views/beanie_pom_front_small_tones.webp";
import beanie_pom_front_small_parts from "./views/beanie_pom_front_small_parts.webp";
import beanie_pom_front_shadow from "./views/beanie_pom_front_shadow.webp";
import beanie_pom_front_light from "./views/beanie_pom_front_light.webp";
import beanie_pom_angled_tones from "./views/beanie_pom_angled_tones.webp";
import beanie_pom_angled_parts from "./views/beanie_pom_angled_parts.webp";
import beanie_pom_angled_small_tones from "./views/beanie_pom_angled_small_tones.webp";
import beanie_pom_angled_small_parts from "./views/beanie_pom_angled_small_parts.webp";
import beanie_pom_angled_shadow from "./views/beanie_pom_angled_shadow.webp";
import beanie_pom_angled_light from "./views/beanie_pom_angled_light.webp";
import beanie_pom_back_tones from "./views/beanie_pom_back_tones.webp";
import beanie_pom_back_parts from "./views/beanie_pom_back_parts.webp";
import beanie_pom_back_small_tones from "./views/beanie_pom_back_small_tones.webp";
import beanie_pom_back_small_parts from "./views/beanie_pom_back_small_parts.webp";
import beanie_pom_back_shadow from "./views/beanie_pom_back_shadow.webp";
import beanie_pom_back_light from "./views/beanie_pom_back_light.webp";
import beanie_uncuffed_front_tones from "./views/beanie_uncuffed_front_tones.webp";
import beanie_uncuffed_front_parts from "./views/beanie_uncuffed_front_parts.webp";
import beanie_uncuffed_front_small_tones from "./views/beanie_uncuffed_front_small_tones.webp";
import beanie_uncuffed_front_small_parts from "./views/beanie_uncuffed_front_small_parts.webp";
import beanie_uncuffed_front_shadow from "./views/beanie_uncuffed_front_shadow.webp";
import beanie_uncuffed_front_light from "./views/beanie_uncuffed_front_light.webp";
import beanie_uncuffed_angled_tones from "./views/beanie_uncuffed_angled_tones.webp";
import beanie_uncuffed_angled_parts from "./views/beanie_uncuffed_angled_parts.webp";
import beanie_uncuffed_angled_small_tones from "./views/beanie_uncuffed_angled_small_tones.webp";
import beanie_uncuffed_angled_small_parts from "./views/beanie_uncuffed_angled_small_parts.webp";
import beanie_uncuffed_angled_shadow from "./views/beanie_uncuffed_angled_shadow.webp";
import beanie_uncuffed_angled_light from "./views/beanie_uncuffed_angled_light.webp";
import beanie_uncuffed_back_tones from "./views/beanie_uncuffed_back_tones.webp";
import beanie_uncuffed_back_parts from "./views/beanie_uncuffed_back_parts.webp";
import beanie_uncuffed_back_small_tones from "./views/beanie_uncuffed_back_small_tones.webp";
import beanie_uncuffed_back_small_parts from "./views/beanie_uncuffed_back_small_parts.webp";
import beanie_uncuffed_back_shadow from "./views/beanie_uncuffed_back_shadow.webp";
import beanie_uncuffed_back_light from "./views/beanie_uncuffed_back_light.webp";

export const VIEW_IMAGES: Record<string, Record<"tones" | "parts" | "smallTones" | "smallParts" | "shadow" | "light", BundledAsset>> = {
  "trucker-6/front": { tones: trucker_6_front_tones, parts: trucker_6_front_parts, smallTones: trucker_6_front_small_tones, smallParts: trucker_6_front_small_parts, shadow: trucker_6_front_shadow, light: trucker_6_front_light },
  "trucker-6/angled": { tones: trucker_6_angled_tones, parts: trucker_6_angled_parts, smallTones: trucker_6_angled_small_tones, smallParts: trucker_6_angled_small_parts, shadow: trucker_6_angled_shadow, light: trucker_6_angled_light },
  "trucker-6/side": { tones: trucker_6_side_tones, parts: trucker_6_side_parts, smallTones: trucker_6_side_small_tones, smallParts: trucker_6_side_small_parts, shadow: trucker_6_side_shadow, light: trucker_6_side_light },
  "trucker-6/back": { tones: trucker_6_back_tones, parts: trucker_6_back_parts, smallTones: trucker_6_back_small_tones, smallParts: trucker_6_back_small_parts, shadow: trucker_6_back_shadow, light: trucker_6_back_light },
  "trucker-6/top": { tones: trucker_6_top_tones, parts: trucker_6_top_parts, smallTones: trucker_6_top_small_tones, smallParts: trucker_6_top_small_parts, shadow: trucker_6_top_shadow, light: trucker_6_top_light },
  "trucker-5/front": { tones: trucker_5_front_tones, parts: trucker_5_front_parts, smallTones: trucker_5_front_small_tones, smallParts: trucker_5_front_small_parts, shadow: trucker_5_front_shadow, light: trucker_5_front_light },
  "trucker-5/angled": { tones: trucker_5_angled_tones, parts: trucker_5_angled_parts, smallTones: trucker_5_angled_small_tones, smallParts: trucker_5_angled_small_parts, shadow: trucker_5_angled_shadow, light: trucker_5_angled_light },
  "trucker-5/side": { tones: trucker_5_side_tones, parts: trucker_5_side_parts, smallTones: trucker_5_side_small_tones, smallParts: trucker_5_side_small_parts, shadow: trucker_5_side_shadow, light: trucker_5_side_light },
  "trucker-5/back": { tones: trucker_5_back_tones, parts: trucker_5_back_parts, smallTones: trucker_5_back_small_tones, smallParts: trucker_5_back_small_parts, shadow: trucker_5_back_shadow, light: trucker_5_back_light },
  "trucker-5/top": { tones: trucker_5_top_tones, parts: trucker_5_top_parts, smallTones: trucker_5_top_small_tones, smallParts: trucker_5_top_small_parts, shadow: trucker_5_top_shadow, light: trucker_5_top_light },
  "trucker-rope/front": { tones: trucker_rope_front_tones, parts: trucker_rope_front_parts, smallTones: trucker_rope_front_small_tones, smallParts: trucker_rope_front_small_parts, shadow: trucker_rope_front_shadow, light: trucker_rope_front_light },
  "trucker-rope/angled": { tones: trucker_rope_angled_tones, parts: trucker_rope_angled_parts, smallTones: trucker_rope_angled_small_tones, smallParts: trucker_rope_angled_small_parts, shadow: trucker_rope_angled_shadow, light: trucker_rope_angled_light },
  "trucker-rope/side": { tones: trucker_rope_side_tones, parts: trucker_rope_side_parts, smallTones: trucker_rope_side_small_tones, smallParts: trucker_rope_side_small_parts, shadow: trucker_rope_side_shadow, light: trucker_rope_side_light },
  "trucker-rope/top": { tones: trucker_rope_top_tones, parts: trucker_rope_top_parts, smallTones: trucker_rope_top_small_tones, smallParts: trucker_rope_top_small_parts, shadow: trucker_rope_top_shadow, light: trucker_rope_top_light },
  "trucker-foam/front": { tones: trucker_foam_front_tones, parts: trucker_foam_front_parts, smallTones: trucker_foam_front_small_tones, smallParts: trucker_foam_front_small_parts, shadow: trucker_foam_front_shadow, light: trucker_foam_front_light },
  "trucker-foam/angled": { tones: trucker_foam_angled_tones, parts: trucker_foam_angled_parts, smallTones: trucker_foam_angled_small_tones, smallParts: trucker_foam_angled_small_parts, shadow: trucker_foam_angled_shadow, light: trucker_foam_angled_light },
  "trucker-foam/side": { tones: trucker_foam_side_tones, parts: trucker_foam_side_parts, smallTones: trucker_foam_side_small_tones, smallParts: trucker_foam_side_small_parts, shadow: trucker_foam_side_shadow, light: trucker_foam_side_light },
  "trucker-foam/back": { tones: trucker_foam_back_tones, parts: trucker_foam_back_parts, smallTones: trucker_foam_back_small_tones, smallParts: trucker_foam_back_small_parts, shadow: trucker_foam_back_shadow, light: trucker_foam_back_light },
  "trucker-foam/top": { tones: trucker_foam_top_tones, parts: trucker_foam_top_parts, smallTones: trucker_foam_top_small_tones, smallParts: trucker_foam_top_small_parts, shadow: trucker_foam_top_shadow, light: trucker_foam_top_light },
  "trucker-foam-rope/front": { tones: trucker_foam_rope_front_tones, parts: trucker_foam_rope_front_parts, smallTones: trucker_foam_rope_front_small_tones, smallParts: trucker_foam_rope_front_small_parts, shadow: trucker_foam_rope_front_shadow, light: trucker_foam_rope_front_light },
  "trucker-foam-rope/angled": { tones: trucker_foam_rope_angled_tones, parts: trucker_foam_rope_angled_parts, smallTones: trucker_foam_rope_angled_small_tones, smallParts: trucker_foam_rope_angled_small_parts, shadow: trucker_foam_rope_angled_shadow, light: trucker_foam_rope_angled_light },
  "trucker-foam-rope/side": { tones: trucker_foam_rope_side_tones, parts: trucker_foam_rope_side_parts, smallTones: trucker_foam_rope_side_small_tones, smallParts: trucker_foam_rope_side_small_parts, shadow: trucker_foam_rope_side_shadow, light: trucker_foam_rope_side_light },
  "trucker-foam-rope/top": { tones: trucker_foam_rope_top_tones, parts: trucker_foam_rope_top_parts, smallTones: trucker_foam_rope_top_small_tones, smallParts: trucker_foam_rope_top_small_parts, shadow: trucker_foam_rope_top_shadow, light: trucker_foam_rope_top_light },
  "trucker-flat/front": { tones: trucker_flat_front_tones, parts: trucker_flat_front_parts, smallTones: trucker_flat_front_small_tones, smallParts: trucker_flat_front_small_parts, shadow: trucker_flat_front_shadow, light: trucker_flat_front_light },
  "trucker-flat/angled": { tones: trucker_flat_angled_tones, parts: trucker_flat_angled_parts, smallTones: trucker_flat_angled_small_tones, smallParts: trucker_flat_angled_small_parts, shadow: trucker_flat_angled_shadow, light: trucker_flat_angled_light },
  "trucker-flat/side": { tones: trucker_flat_side_tones, parts: trucker_flat_side_parts, smallTones: trucker_flat_side_small_tones, smallParts: trucker_flat_side_small_parts, shadow: trucker_flat_side_shadow, light: trucker_flat_side_light },
  "trucker-flat/back": { tones: trucker_flat_back_tones, parts: trucker_flat_back_parts, smallTones: trucker_flat_back_small_tones, smallParts: trucker_flat_back_small_parts, shadow: trucker_flat_back_shadow, light: trucker_flat_back_light },
  "trucker-flat/top": { tones: trucker_flat_top_tones, parts: trucker_flat_top_parts, smallTones: trucker_flat_top_small_tones, smallParts: trucker_flat_top_small_parts, shadow: trucker_flat_top_shadow, light: trucker_flat_top_light },
  "trucker-5-flat/front": { tones: trucker_5_flat_front_tones, parts: trucker_5_flat_front_parts, smallTones: trucker_5_flat_front_small_tones, smallParts: trucker_5_flat_front_small_parts, shadow: trucker_5_flat_front_shadow, light: trucker_5_flat_front_light },
  "trucker-5-flat/angled": { tones: trucker_5_flat_angled_tones, parts: trucker_5_flat_angled_parts, smallTones: trucker_5_flat_angled_small_tones, smallParts: trucker_5_flat_angled_small_parts, shadow: trucker_5_flat_angled_shadow, light: trucker_5_flat_angled_light },
  "trucker-5-flat/side": { tones: trucker_5_flat_side_tones, parts: trucker_5_flat_side_parts, smallTones: trucker_5_flat_side_small_tones, smallParts: trucker_5_flat_side_small_parts, shadow: trucker_5_flat_side_shadow, light: trucker_5_flat_side_light },
  "trucker-5-flat/top": { tones: trucker_5_flat_top_tones, parts: trucker_5_flat_top_parts, smallTones: trucker_5_flat_top_small_tones, smallParts: trucker_5_flat_top_small_parts, shadow: trucker_5_flat_top_shadow, light: trucker_5_flat_top_light },
  "trucker-soft/front": { tones: trucker_soft_front_tones, parts: trucker_soft_front_parts, smallTones: trucker_soft_front_small_tones, smallParts: trucker_soft_front_small_parts, shadow: trucker_soft_front_shadow, light: trucker_soft_front_light },
  "trucker-soft/angled": { tones: trucker_soft_angled_tones, parts: trucker_soft_angled_parts, smallTones: trucker_soft_angled_small_tones, smallParts: trucker_soft_angled_small_parts, shadow: trucker_soft_angled_shadow, light: trucker_soft_angled_light },
  "trucker-soft/side": { tones: trucker_soft_side_tones, parts: trucker_soft_side_parts, smallTones: trucker_soft_side_small_tones, smallParts: trucker_soft_side_small_parts, shadow: trucker_soft_side_shadow, light: trucker_soft_side_light },
  "trucker-soft/back": { tones: trucker_soft_back_tones, parts: trucker_soft_back_parts, smallTones: trucker_soft_back_small_tones, smallParts: trucker_soft_back_small_parts, shadow: trucker_soft_back_shadow, light: trucker_soft_back_light },
  "trucker-soft/top": { tones: trucker_soft_top_tones, parts: trucker_soft_top_parts, smallTones: trucker_soft_top_small_tones, smallParts: trucker_soft_top_small_parts, shadow: trucker_soft_top_shadow, light: trucker_soft_top_light },
  "seven-panel/front": { tones: seven_panel_front_tones, parts: seven_panel_front_parts, smallTones: seven_panel_front_small_tones, smallParts: seven_panel_front_small_parts, shadow: seven_panel_front_shadow, light: seven_panel_front_light },
  "seven-panel/angled": { tones: seven_panel_angled_tones, parts: seven_panel_angled_parts, smallTones: seven_panel_angled_small_tones, smallParts: seven_panel_angled_small_parts, shadow: seven_panel_angled_shadow, light: seven_panel_angled_light },
  "seven-panel/side": { tones: seven_panel_side_tones, parts: seven_panel_side_parts, smallTones: seven_panel_side_small_tones, smallParts: seven_panel_side_small_parts, shadow: seven_panel_side_shadow, light: seven_panel_side_light },
  "seven-panel/top": { tones: seven_panel_top_tones, parts: seven_panel_top_parts, smallTones: seven_panel_top_small_tones, smallParts: seven_panel_top_small_parts, shadow: seven_panel_top_shadow, light: seven_panel_top_light },
  "snapback-flat/front": { tones: snapback_flat_front_tones, parts: snapback_flat_front_parts, smallTones: snapback_flat_front_small_tones, smallParts: snapback_flat_front_small_parts, shadow: snapback_flat_front_shadow, light: snapback_flat_front_light },
  "snapback-flat/angled": { tones: snapback_flat_angled_tones, parts: snapback_flat_angled_parts, smallTones: snapback_flat_angled_small_tones, smallParts: snapback_flat_angled_small_parts, shadow: snapback_flat_angled_shadow, light: snapback_flat_angled_light },
  "snapback-flat/side": { tones: snapback_flat_side_tones, parts: snapback_flat_side_parts, smallTones: snapback_flat_side_small_tones, smallParts: snapback_flat_side_small_parts, shadow: snapback_flat_side_shadow, light: snapback_flat_side_light },
  "snapback-flat/back": { tones: snapback_flat_back_tones, parts: snapback_flat_back_parts, smallTones: snapback_flat_back_small_tones, smallParts: snapback_flat_back_small_parts, shadow: snapback_flat_back_shadow, light: snapback_flat_back_light },
  "snapback-flat/top": { tones: snapback_flat_top_tones, parts: snapback_flat_top_parts, smallTones: snapback_flat_top_small_tones, smallParts: snapback_flat_top_small_parts, shadow: snapback_flat_top_shadow, light: snapback_flat_top_light },
  "five-panel-flat/front": { tones: five_panel_flat_front_tones, parts: five_panel_flat_front_parts, smallTones: five_panel_flat_front_small_tones, smallParts: five_panel_flat_front_small_parts, shadow: five_panel_flat_front_shadow, light: five_panel_flat_front_light },
  "five-panel-flat/angled": { tones: five_panel_flat_angled_tones, parts: five_panel_flat_angled_parts, smallTones: five_panel_flat_angled_small_tones, smallParts: five_panel_flat_angled_small_parts, shadow: five_panel_flat_angled_shadow, light: five_panel_flat_angled_light },
  "five-panel-flat/side": { tones: five_panel_flat_side_tones, parts: five_panel_flat_side_parts, smallTones: five_panel_flat_side_small_tones, smallParts: five_panel_flat_side_small_parts, shadow: five_panel_flat_side_shadow, light: five_panel_flat_side_light },
  "five-panel-flat/top": { tones: five_panel_flat_top_tones, parts: five_panel_flat_top_parts, smallTones: five_panel_flat_top_small_tones, smallParts: five_panel_flat_top_small_parts, shadow: five_panel_flat_top_shadow, light: five_panel_flat_top_light },
  "structured/front": { tones: structured_front_tones, parts: structured_front_parts, smallTones: structured_front_small_tones, smallParts: structured_front_small_parts, shadow: structured_front_shadow, light: structured_front_light },
  "structured/angled": { tones: structured_angled_tones, parts: structured_angled_parts, smallTones: structured_angled_small_tones, smallParts: structured_angled_small_parts, shadow: structured_angled_shadow, light: structured_angled_light },
  "structured/side": { tones: structured_side_tones, parts: structured_side_parts, smallTones: structured_side_small_tones, smallParts: structured_side_small_parts, shadow: structured_side_shadow, light: structured_side_light },
  "structured/back": { tones: structured_back_tones, parts: structured_back_parts, smallTones: structured_back_small_tones, smallParts: structured_back_small_parts, shadow: structured_back_shadow, light: structured_back_light },
  "structured/top": { tones: structured_top_tones, parts: structured_top_parts, smallTones: structured_top_small_tones, smallParts: structured_top_small_parts, shadow: structured_top_shadow, light: structured_top_light },
  "structured-strap/back": { tones: structured_strap_back_tones, parts: structured_strap_back_parts, smallTones: structured_strap_back_small_tones, smallParts: structured_strap_back_small_parts, shadow: structured_strap_back_shadow, light: structured_strap_back_light },
  "five-panel/front": { tones: five_panel_front_tones, parts: five_panel_front_parts, smallTones: five_panel_front_small_tones, smallParts: five_panel_front_small_parts, shadow: five_panel_front_shadow, light: five_panel_front_light },
  "five-panel/angled": { tones: five_panel_angled_tones, parts: five_panel_angled_parts, smallTones: five_panel_angled_small_tones, smallParts: five_panel_angled_small_parts, shadow: five_panel_angled_shadow, light: five_panel_angled_light },
  "five-panel/side": { tones: five_panel_side_tones, parts: five_panel_side_parts, smallTones: five_panel_side_small_tones, smallParts: five_panel_side_small_parts, shadow: five_panel_side_shadow, light: five_panel_side_light },
  "five-panel/back": { tones: five_panel_back_tones, parts: five_panel_back_parts, smallTones: five_panel_back_small_tones, smallParts: five_panel_back_small_parts, shadow: five_panel_back_shadow, light: five_panel_back_light },
  "five-panel/top": { tones: five_panel_top_tones, parts: five_panel_top_parts, smallTones: five_panel_top_small_tones, smallParts: five_panel_top_small_parts, shadow: five_panel_top_shadow, light: five_panel_top_light },
  "rope/front": { tones: rope_front_tones, parts: rope_front_parts, smallTones: rope_front_small_tones, smallParts: rope_front_small_parts, shadow: rope_front_shadow, light: rope_front_light },
  "rope/angled": { tones: rope_angled_tones, parts: rope_angled_parts, smallTones: rope_angled_small_tones, smallParts: rope_angled_small_parts, shadow: rope_angled_shadow, light: rope_angled_light },
  "rope/side": { tones: rope_side_tones, parts: rope_side_parts, smallTones: rope_side_small_tones, smallParts: rope_side_small_parts, shadow: rope_side_shadow, light: rope_side_light },
  "rope/top": { tones: rope_top_tones, parts: rope_top_parts, smallTones: rope_top_small_tones, smallParts: rope_top_small_parts, shadow: rope_top_shadow, light: rope_top_light },
  "dad/front": { tones: dad_front_tones, parts: dad_front_parts, smallTones: dad_front_small_tones, smallParts: dad_front_small_parts, shadow: dad_front_shadow, light: dad_front_light },
  "dad/angled": { tones: dad_angled_tones, parts: dad_angled_parts, smallTones: dad_angled_small_tones, smallParts: dad_angled_small_parts, shadow: dad_angled_shadow, light: dad_angled_light },
  "dad/side": { tones: dad_side_tones, parts: dad_side_parts, smallTones: dad_side_small_tones, smallParts: dad_side_small_parts, shadow: dad_side_shadow, light: dad_side_light },
  "dad/back": { tones: dad_back_tones, parts: dad_back_parts, smallTones: dad_back_small_tones, smallParts: dad_back_small_parts, shadow: dad_back_shadow, light: dad_back_light },
  "dad/top": { tones: dad_top_tones, parts: dad_top_parts, smallTones: dad_top_small_tones, smallParts: dad_top_small_parts, shadow: dad_top_shadow, light: dad_top_light },
  "dad-strap/back": { tones: dad_strap_back_tones, parts: dad_strap_back_parts, smallTones: dad_strap_back_small_tones, smallParts: dad_strap_back_small_parts, shadow: dad_strap_back_shadow, light: dad_strap_back_light },
  "fitted-curved/front": { tones: fitted_curved_front_tones, parts: fitted_curved_front_parts, smallTones: fitted_curved_front_small_tones, smallParts: fitted_curved_front_small_parts, shadow: fitted_curved_front_shadow, light: fitted_curved_front_light },
  "fitted-curved/angled": { tones: fitted_curved_angled_tones, parts: fitted_curved_angled_parts, smallTones: fitted_curved_angled_small_tones, smallParts: fitted_curved_angled_small_parts, shadow: fitted_curved_angled_shadow, light: fitted_curved_angled_light },
  "fitted-curved/side": { tones: fitted_curved_side_tones, parts: fitted_curved_side_parts, smallTones: fitted_curved_side_small_tones, smallParts: fitted_curved_side_small_parts, shadow: fitted_curved_side_shadow, light: fitted_curved_side_light },
  "fitted-curved/back": { tones: fitted_curved_back_tones, parts: fitted_curved_back_parts, smallTones: fitted_curved_back_small_tones, smallParts: fitted_curved_back_small_parts, shadow: fitted_curved_back_shadow, light: fitted_curved_back_light },
  "fitted-curved/top": { tones: fitted_curved_top_tones, parts: fitted_curved_top_parts, smallTones: fitted_curved_top_small_tones, smallParts: fitted_curved_top_small_parts, shadow: fitted_curved_top_shadow, light: fitted_curved_top_light },
  "fitted-flat/side": { tones: fitted_flat_side_tones, parts: fitted_flat_side_parts, smallTones: fitted_flat_side_small_tones, smallParts: fitted_flat_side_small_parts, shadow: fitted_flat_side_shadow, light: fitted_flat_side_light },
  "fitted-flat/back": { tones: fitted_flat_back_tones, parts: fitted_flat_back_parts, smallTones: fitted_flat_back_small_tones, smallParts: fitted_flat_back_small_parts, shadow: fitted_flat_back_shadow, light: fitted_flat_back_light },
  "fitted-mesh/angled": { tones: fitted_mesh_angled_tones, parts: fitted_mesh_angled_parts, smallTones: fitted_mesh_angled_small_tones, smallParts: fitted_mesh_angled_small_parts, shadow: fitted_mesh_angled_shadow, light: fitted_mesh_angled_light },
  "fitted-mesh/side": { tones: fitted_mesh_side_tones, parts: fitted_mesh_side_parts, smallTones: fitted_mesh_side_small_tones, smallParts: fitted_mesh_side_small_parts, shadow: fitted_mesh_side_shadow, light: fitted_mesh_side_light },
  "fitted-mesh/back": { tones: fitted_mesh_back_tones, parts: fitted_mesh_back_parts, smallTones: fitted_mesh_back_small_tones, smallParts: fitted_mesh_back_small_parts, shadow: fitted_mesh_back_shadow, light: fitted_mesh_back_light },
  "camper/front": { tones: camper_front_tones, parts: camper_front_parts, smallTones: camper_front_small_tones, smallParts: camper_front_small_parts, shadow: camper_front_shadow, light: camper_front_light },
  "camper/angled": { tones: camper_angled_tones, parts: camper_angled_parts, smallTones: camper_angled_small_tones, smallParts: camper_angled_small_parts, shadow: camper_angled_shadow, light: camper_angled_light },
  "camper/side": { tones: camper_side_tones, parts: camper_side_parts, smallTones: camper_side_small_tones, smallParts: camper_side_small_parts, shadow: camper_side_shadow, light: camper_side_light },
  "camper/back": { tones: camper_back_tones, parts: camper_back_parts, smallTones: camper_back_small_tones, smallParts: camper_back_small_parts, shadow: camper_back_shadow, light: camper_back_light },
  "camper/top": { tones: camper_top_tones, parts: camper_top_parts, smallTones: camper_top_small_tones, smallParts: camper_top_small_parts, shadow: camper_top_shadow, light: camper_top_light },
  "visor/front": { tones: visor_front_tones, parts: visor_front_parts, smallTones: visor_front_small_tones, smallParts: visor_front_small_parts, shadow: visor_front_shadow, light: visor_front_light },
  "visor/angled": { tones: visor_angled_tones, parts: visor_angled_parts, smallTones: visor_angled_small_tones, smallParts: visor_angled_small_parts, shadow: visor_angled_shadow, light: visor_angled_light },
  "visor/side": { tones: visor_side_tones, parts: visor_side_parts, smallTones: visor_side_small_tones, smallParts: visor_side_small_parts, shadow: visor_side_shadow, light: visor_side_light },
  "visor/back": { tones: visor_back_tones, parts: visor_back_parts, smallTones: visor_back_small_tones, smallParts: visor_back_small_parts, shadow: visor_back_shadow, light: visor_back_light },
  "visor/top": { tones: visor_top_tones, parts: visor_top_parts, smallTones: visor_top_small_tones, smallParts: visor_top_small_parts, shadow: visor_top_shadow, light: visor_top_light },
  "bucket/front": { tones: bucket_front_tones, parts: bucket_front_parts, smallTones: bucket_front_small_tones, smallParts: bucket_front_small_parts, shadow: bucket_front_shadow, light: bucket_front_light },
  "bucket/angled": { tones: bucket_angled_tones, parts: bucket_angled_parts, smallTones: bucket_angled_small_tones, smallParts: bucket_angled_small_parts, shadow: bucket_angled_shadow, light: bucket_angled_light },
  "bucket/side": { tones: bucket_side_tones, parts: bucket_side_parts, smallTones: bucket_side_small_tones, smallParts: bucket_side_small_parts, shadow: bucket_side_shadow, light: bucket_side_light },
  "bucket/top": { tones: bucket_top_tones, parts: bucket_top_parts, smallTones: bucket_top_small_tones, smallParts: bucket_top_small_parts, shadow: bucket_top_shadow, light: bucket_top_light },
  "beanie-cuffed/front": { tones: beanie_cuffed_front_tones, parts: beanie_cuffed_front_parts, smallTones: beanie_cuffed_front_small_tones, smallParts: beanie_cuffed_front_small_parts, shadow: beanie_cuffed_front_shadow, light: beanie_cuffed_front_light },
  "beanie-cuffed/angled": { tones: beanie_cuffed_angled_tones, parts: beanie_cuffed_angled_parts, smallTones: beanie_cuffed_angled_small_tones, smallParts: beanie_cuffed_angled_small_parts, shadow: beanie_cuffed_angled_shadow, light: beanie_cuffed_angled_light },
  "beanie-cuffed/back": { tones: beanie_cuffed_back_tones, parts: beanie_cuffed_back_parts, smallTones: beanie_cuffed_back_small_tones, smallParts: beanie_cuffed_back_small_parts, shadow: beanie_cuffed_back_shadow, light: beanie_cuffed_back_light },
  "beanie-pom/front": { tones: beanie_pom_front_tones, parts: beanie_pom_front_parts, smallTones: beanie_pom_front_small_tones, smallParts: beanie_pom_front_small_parts, shadow: beanie_pom_front_shadow, light: beanie_pom_front_light },
  "beanie-pom/angled": { tones: beanie_pom_angled_tones, parts: beanie_pom_angled_parts, smallTones: beanie_pom_angled_small_tones, smallParts: beanie_pom_angled_small_parts, shadow: beanie_pom_angled_shadow, light: beanie_pom_angled_light },
  "beanie-pom/back": { tones: beanie_pom_back_tones, parts: beanie_pom_back_parts, smallTones: beanie_pom_back_small_tones, smallParts: beanie_pom_back_small_parts, shadow: beanie_pom_back_shadow, light: beanie_pom_back_light },
  "beanie-uncuffed/front": { tones: beanie_uncuffed_front_tones, parts: beanie_uncuffed_front_parts, smallTones: beanie_uncuffed_front_small_tones, smallParts: beanie_uncuffed_front_small_parts, shadow: beanie_uncuffed_front_shadow, light: beanie_uncuffed_front_light },
  "beanie-uncuffed/angled": { tones: beanie_uncuffed_angled_tones, parts: beanie_uncuffed_angled_parts, smallTones: beanie_uncuffed_angled_small_tones, smallParts: beanie_uncuffed_angled_small_parts, shadow: beanie_uncuffed_angled_shadow, light: beanie_uncuffed_angled_light },
  "beanie-uncuffed/back": { tones: beanie_uncuffed_back_tones, parts: beanie_uncuffed_back_parts, smallTones: beanie_uncuffed_back_small_tones, smallParts: beanie_uncuffed_back_small_parts, shadow: beanie_uncuffed_back_shadow, light: beanie_uncuffed_back_light },
};
